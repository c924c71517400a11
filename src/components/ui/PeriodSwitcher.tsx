import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodSwitcherProps {
  /** The displayed month, such as "January 2027". */
  title: string;
  onPrevious: () => void;
  onNext: () => void;
  previousDisabled?: boolean;
  nextDisabled?: boolean;
}

export function PeriodSwitcher({
  title,
  onPrevious,
  onNext,
  previousDisabled,
  nextDisabled,
}: PeriodSwitcherProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('common.previousMonth')}
        disabled={previousDisabled}
        onPress={onPrevious}
      />
      <View collapsable={false} aria-live="polite" className="flex-1">
        <Text role="heading" variant="strong" className="text-center">
          {title}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('common.nextMonth')}
        disabled={nextDisabled}
        onPress={onNext}
      />
    </View>
  );
}
