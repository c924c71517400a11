import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';

import { Emoji } from './Emoji';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface ChipProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  emoji?: string;
  selected: boolean;
  role?: 'radio' | 'checkbox';
  /** Shares the row equally with sibling chips instead of fitting the label. */
  equalWidth?: boolean;
}

export function Chip({
  label,
  emoji,
  selected,
  role = 'radio',
  equalWidth = false,
  className,
  ...pressableProps
}: ChipProps): ReactElement {
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={selected}
      className={cx(
        'min-h-touch min-w-touch max-w-full flex-row items-center justify-center gap-1.5 rounded-tile border py-2',
        equalWidth ? 'flex-1 px-0.5' : 'px-3.5',
        selected ? 'border-primary-text bg-primary-tint' : 'border-border bg-card',
        className,
      )}
      {...pressableProps}
    >
      {emoji ? <Emoji emoji={emoji} size={15} /> : null}
      <Text weight="bold" tone={selected ? 'primary' : 'neutral'} className="shrink text-center">
        {label}
      </Text>
    </PressableScale>
  );
}
