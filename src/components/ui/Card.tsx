import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { tintBackgroundClasses, tintBorderClasses, type Tint } from '@/theme/tones';

interface CardProps extends ViewProps {
  variant?: 'card' | 'hero';
  tint?: Tint;
  /** Pass `false` for edge-to-edge content, or to set the padding through `className`. */
  padded?: boolean;
}

export function Card({ variant = 'card', tint, padded = true, className, ...viewProps }: CardProps): ReactElement {
  return (
    <View
      className={cx(
        'overflow-hidden border',
        variant === 'hero' ? 'rounded-hero' : 'rounded-card',
        tint ? [tintBackgroundClasses[tint], tintBorderClasses[tint]] : 'border-border bg-card',
        padded && 'p-4',
        className,
      )}
      {...viewProps}
    />
  );
}
