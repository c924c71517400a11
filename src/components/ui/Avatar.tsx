import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/theme/colors';

import { Emoji } from './Emoji';

const AVATAR_SIZES = {
  small: { diameter: 32, ringWidth: 1.5 },
  medium: { diameter: 44, ringWidth: 2 },
  large: { diameter: 88, ringWidth: 3 },
};

interface AvatarProps {
  emoji: string;
  /** The ring color as `#RRGGBB`. */
  color: string;
  size?: keyof typeof AVATAR_SIZES;
}

export function Avatar({ emoji, color, size = 'medium' }: AvatarProps): ReactElement {
  const { diameter, ringWidth } = AVATAR_SIZES[size];

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: diameter,
        height: diameter,
        borderWidth: ringWidth,
        borderColor: color,
        backgroundColor: applyOpacity(color, 0.15),
      }}
    >
      <Emoji emoji={emoji} size={diameter / 2} />
    </View>
  );
}
