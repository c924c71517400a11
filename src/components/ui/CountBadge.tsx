import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** `badge` overlaps an icon; `tile` leads a `ListRow`. */
  variant?: 'badge' | 'tile';
  className?: string;
}

/** Hidden from screen readers: include the count in the label of the control that shows it. */
export function CountBadge({ count, variant = 'badge', className }: CountBadgeProps): ReactElement {
  const isTile = variant === 'tile';

  return (
    <View
      aria-hidden
      className={cx(
        'items-center justify-center px-1.5',
        isTile ? 'min-h-touch min-w-touch rounded-tile bg-primary' : 'min-h-5 min-w-5 rounded-full bg-danger',
        className,
      )}
    >
      <Text
        variant={isTile ? 'heading' : 'caption'}
        tone={isTile ? 'onPrimary' : 'onDanger'}
        weight="bold"
        tabular
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
