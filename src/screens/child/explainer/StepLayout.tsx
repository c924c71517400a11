import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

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
    <View className="grow justify-center gap-4">
      <View className="gap-1.5">
        <Text variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="strong" weight="regular" className="max-w-xs self-center text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
