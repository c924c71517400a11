import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the quantity in the buttons' spoken labels. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View role="group" aria-label={label} className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        variant="field"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" tabular className="min-w-7 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="field"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
