import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/layout/BottomSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useShowToast } from '@/hooks/useShowToast';
import type { ScreenProps } from '@/navigation/types';
import { getChore } from '@/services/chores';
import { claimChore } from '@/services/claims';

import { ChoreSheetHeader } from '../ChoreSheetHeader';
import { RewardFigure } from '../RewardFigure';

export function ClaimChoreSheet({ navigation, route }: ScreenProps<'ClaimChore'>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const showToast = useShowToast();
  const { childId, choreId, dates } = route.params;
  const chore = useServiceQuery(getChore, choreId);
  const [occurrenceDate, setOccurrenceDate] = useState(dates[0]);
  const claiming = useSubmitMutation(claimChore, () => {
    navigation.goBack();
    showToast(t('work.claim.done'));
  });

  return (
    <BottomSheet
      header={<ChoreSheetHeader emoji={chore.emoji} title={chore.title} date={occurrenceDate} />}
      footer={
        <SubmitButton
          label={t('work.claim.confirm')}
          error={claiming.errorMessage}
          onPress={() => claiming.mutate(childId, { choreId, occurrenceDate })}
        />
      }
    >
      <RewardFigure label={t('work.claim.reward')} amountCents={chore.rewardCents} />
      {chore.description !== '' && <Notice tint="neutral" icon="clipboard-outline" message={chore.description} />}
      {dates.length > 1 && (
        <Field label={t('work.claim.day')}>
          <ChipGroup
            label={t('work.claim.day')}
            layout="wrap"
            options={dates.map((date) => ({ value: date, label: formatRelativeDate(date) }))}
            selectedValues={[occurrenceDate]}
            onSelect={setOccurrenceDate}
          />
        </Field>
      )}
    </BottomSheet>
  );
}
