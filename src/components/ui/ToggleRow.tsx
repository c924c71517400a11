import type { ComponentProps, ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

import { ListRow } from './ListRow';

interface ToggleRowProps extends Pick<ComponentProps<typeof ListRow>, 'leading' | 'title' | 'subtitle'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A press anywhere on the row toggles it. Screen readers use the switch. */
export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const colors = useThemeColors();

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            aria-label={rowProps.title}
            // Switch does not map aria-label to the native label.
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.switchTrack, true: colors.primary }}
            thumbColor={colors.switchThumb}
            ios_backgroundColor={colors.switchTrack}
          />
        }
      />
    </Pressable>
  );
}
