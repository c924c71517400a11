import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tintBackgroundClasses, type Tint } from '@/theme/tones';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint?: Tint;
  shape?: 'square' | 'circle';
  size?: number;
}

export function IconTile({ icon, tint = 'primary', shape = 'square', size = 44 }: IconTileProps): ReactElement {
  return (
    <View
      className={cx(
        'items-center justify-center',
        shape === 'circle' ? 'rounded-full' : 'rounded-tile',
        tintBackgroundClasses[tint],
      )}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} tone={tint} />
    </View>
  );
}
