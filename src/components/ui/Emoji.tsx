import type { ReactElement } from 'react';

import { Text } from './Text';

interface EmojiProps {
  emoji: string;
  size: number;
}

/** A decorative emoji. It ignores the font scale because its container has a fixed size. */
export function Emoji({ emoji, size }: EmojiProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: Math.round(size * 1.3) }}>
      {emoji}
    </Text>
  );
}
