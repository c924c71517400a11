import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { mascotColors } from '@/theme/colors';

interface MascotProps {
  /** The outer size, including the circle when `circled` is set. */
  size: number;
  circled?: boolean;
}

export function Mascot({ size, circled = false }: MascotProps): ReactElement {
  const drawingSize = circled ? size * 0.72 : size;

  return (
    <View
      aria-hidden
      className={cx('items-center justify-center', circled && 'rounded-full bg-primary-tint')}
      style={{ width: size, height: size }}
    >
      <Svg width={drawingSize} height={drawingSize} viewBox="0 0 120 120">
        <Path d="M60 56V34" stroke={mascotColors.stem} strokeWidth={5} strokeLinecap="round" />
        <Path d="M60 38C58 18 74 6 94 8c1 20-13 33-34 30Z" fill={mascotColors.largeLeaf} />
        <Path d="M60 44C60 28 48 19 31 21c0 16 12 26 29 23Z" fill={mascotColors.smallLeaf} />
        <Circle cx={60} cy={84} r={33} fill={mascotColors.coinEdge} />
        <Circle cx={60} cy={81} r={33} fill={mascotColors.coinRim} />
        <Circle cx={60} cy={81} r={25.5} fill={mascotColors.coinFace} />
        <Circle cx={51} cy={77} r={3.2} fill={mascotColors.features} />
        <Circle cx={69} cy={77} r={3.2} fill={mascotColors.features} />
        <Path d="M52 87q8 8 16 0" fill="none" stroke={mascotColors.features} strokeWidth={3.2} strokeLinecap="round" />
        <Circle cx={44} cy={85} r={3.5} fill={mascotColors.cheek} opacity={0.6} />
        <Circle cx={76} cy={85} r={3.5} fill={mascotColors.cheek} opacity={0.6} />
      </Svg>
    </View>
  );
}
