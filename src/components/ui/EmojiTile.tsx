import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tintBackgroundClasses, type Tint } from '@/theme/tones';

import { Emoji } from './Emoji';

interface EmojiTileProps {
  emoji: string;
  tint?: Tint;
  size?: number;
}

export function EmojiTile({ emoji, tint = 'neutral', size = 44 }: EmojiTileProps): ReactElement {
  return (
    <View
      className={cx('items-center justify-center rounded-tile', tintBackgroundClasses[tint])}
      style={{ width: size, height: size }}
    >
      <Emoji emoji={emoji} size={size / 2} />
    </View>
  );
}
