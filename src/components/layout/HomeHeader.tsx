import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface HomeHeaderProps {
  title: string;
  leading?: ReactNode;
  action?: ReactNode;
}

export function HomeHeader({ title, leading, action }: HomeHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-3 pt-2">
      {leading}
      <Text variant="title" numberOfLines={2} className="min-w-0 flex-1">
        {title}
      </Text>
      {action}
    </View>
  );
}
