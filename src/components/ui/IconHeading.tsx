import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/theme/tones';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface IconHeadingProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  message: string;
}

export function IconHeading({ icon, tint, title, message }: IconHeadingProps): ReactElement {
  return (
    <View className="items-center gap-1.5 px-2 pb-2">
      <IconTile icon={icon} tint={tint} shape="circle" size={72} />
      <Text variant="title" className="mt-2.5 text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-sm text-center">
        {message}
      </Text>
    </View>
  );
}
