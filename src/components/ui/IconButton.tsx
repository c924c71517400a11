import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const getIconButtonClasses = cva('h-touch w-touch items-center justify-center rounded-full', {
  variants: {
    variant: { card: 'border border-border bg-card', field: 'bg-field', primary: 'bg-primary', plain: null },
  },
});

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  variant?: 'card' | 'field' | 'primary' | 'plain';
}

export function IconButton({
  icon,
  label,
  variant = 'card',
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <PressableScale aria-label={label} className={getIconButtonClasses({ variant, className })} {...pressableProps}>
      <Icon name={icon} tone={variant === 'primary' ? 'onPrimary' : 'neutral'} />
    </PressableScale>
  );
}
