import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface RoundToggleProps extends Omit<PressableScaleProps, 'children' | 'className'> {
  /** One or two characters. Pass the full name as `aria-label`. */
  label: string;
  selected: boolean;
  role?: 'checkbox' | 'radio';
}

/** Shrinks so that seven fit a `flex-row justify-between gap-1` row on narrow phones; `hitSlop` covers the gaps. */
export function RoundToggle({ label, selected, role = 'checkbox', ...pressableProps }: RoundToggleProps): ReactElement {
  return (
    <PressableScale
      role={role}
      aria-checked={selected}
      hitSlop={4}
      className="h-touch w-touch shrink justify-center"
      {...pressableProps}
    >
      <View
        className={cx(
          'aspect-square w-full items-center justify-center rounded-full border',
          selected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        <Text weight="bold" tone={selected ? 'onPrimary' : 'neutral'} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}
