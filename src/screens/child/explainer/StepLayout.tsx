import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface StepLayoutProps {
  title: string;
  message: string;
  /** The illustration. */
  children: ReactNode;
}

export function StepLayout({ title, message, children }: StepLayoutProps): ReactElement {
  useAnnouncement(title);

  return (
    <View className="grow justify-center gap-5 py-2">
      <View aria-live="polite" className="gap-2 px-2">
        <Text variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="strong" weight="regular" tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      <Card variant="hero" className="gap-4">
        {children}
      </Card>
    </View>
  );
}
