import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';

import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  className?: string;
}

export function SectionLabel({ children, className }: SectionLabelProps): ReactElement {
  return (
    <Text role="heading" variant="label" tone="muted" className={cx('px-1', className)}>
      {children}
    </Text>
  );
}
