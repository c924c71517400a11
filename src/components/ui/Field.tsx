import { cx } from 'class-variance-authority';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Translated text. It replaces `hint` and is announced to screen readers. */
  error?: string;
  hint?: string;
  className?: string;
  children: ReactNode;
}

export function Field({ label, error, hint, className, children }: FieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <View className={cx('gap-1.5 pt-1', className)}>
      <Text variant="label" tone="muted" className="px-1">
        {label}
      </Text>
      {children}
      {error ? (
        <View className="flex-row items-center gap-1.5 px-1">
          <Icon name="alert-circle" size={16} tone="danger" />
          <Text role="alert" variant="caption" weight="medium" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
