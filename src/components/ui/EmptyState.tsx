import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Mascot } from './Mascot';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Uses a smaller mascot, for an empty section below other content. */
  compact?: boolean;
}

export function EmptyState({ title, message, action, compact = false }: EmptyStateProps): ReactElement {
  return (
    <View className={cx('grow items-center justify-center gap-4 px-4', compact ? 'py-4' : 'py-8')}>
      <Mascot size={compact ? 88 : 132} circled />
      <View className="w-full max-w-xs gap-1.5">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button size={compact ? 'compact' : 'full'} className="min-w-44 max-w-full" {...action} />}
    </View>
  );
}
