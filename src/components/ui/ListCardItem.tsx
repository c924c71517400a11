import { cx } from 'class-variance-authority';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one row of a virtualized list, so that consecutive rows look like a single `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  return (
    <View
      className={cx(
        'border-x border-border bg-card',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
