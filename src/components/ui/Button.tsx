import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { toneColorNames, type Tone } from '@/theme/tones';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 py-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      success: 'bg-success',
      secondary: 'bg-field',
      danger: 'bg-danger',
      text: null,
      dangerText: null,
    },
    size: {
      full: 'min-h-control rounded-button px-4',
      compact: 'min-h-touch rounded-tile px-3.5',
    },
  },
});

const LABEL_TONES = {
  primary: 'onPrimary',
  success: 'onSuccess',
  secondary: 'neutral',
  danger: 'onDanger',
  text: 'primary',
  dangerText: 'danger',
} satisfies Record<string, Tone>;

interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  size?: 'full' | 'compact';
  icon?: IconName;
  /** Replaces the icon with a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'full',
  icon,
  busy = false,
  disabled,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const tone = LABEL_TONES[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      className={getButtonClasses({ variant, size, className })}
      {...pressableProps}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[toneColorNames[tone]]} />}
      {!busy && icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant={size === 'full' ? 'strong' : 'body'} weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </PressableScale>
  );
}
