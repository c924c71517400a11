import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

interface ToggleProps {
  /** Spoken by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const colors = useThemeColors();

  return (
    <Switch
      aria-label={label}
      // Switch does not map aria-label to the native label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={10}
      trackColor={{ false: colors.switchTrack, true: colors.primary }}
      thumbColor={colors.switchThumb}
      ios_backgroundColor={colors.switchTrack}
    />
  );
}
