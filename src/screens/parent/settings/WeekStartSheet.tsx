import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetHeader } from '@/components/layout/SheetHeader';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { listWeekdays } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getFamily, updateFamilySettings } from '@/services/family';

export function WeekStartSheet({ navigation }: ScreenProps<'WeekStart'>): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { weekStart } = useServiceQuery(getFamily);
  const update = useSubmitMutation(updateFamilySettings, () => navigation.goBack());

  return (
    <BottomSheet
      header={<SheetHeader leading={<IconTile icon="calendar" tint="info" />} title={t('settings.weekStart')} />}
      footer={update.errorMessage ? <Notice tint="danger" message={update.errorMessage} /> : null}
    >
      <ListCard role="radiogroup" aria-label={t('settings.weekStart')}>
        {listWeekdays(0).map((weekday) => (
          <PressableScale
            key={weekday}
            role="radio"
            aria-label={formatWeekday(weekday)}
            aria-checked={weekday === weekStart}
            className="min-h-control flex-row items-center justify-between px-3.5"
            onPress={() => update.mutate({ weekStart: weekday })}
          >
            <Text weight={weekday === weekStart ? 'bold' : 'regular'}>{formatWeekday(weekday)}</Text>
            {weekday === weekStart && <Icon name="checkmark-circle" tone="primary" />}
          </PressableScale>
        ))}
      </ListCard>
    </BottomSheet>
  );
}
