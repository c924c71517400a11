import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { mascotColors } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

const CLOUD_PATH = 'M10 30a10 10 0 0 1 2-20 16 16 0 0 1 29-1 11 11 0 1 1 7 21Z';

/** A sky above a hill that continues into the tint of the card beneath it. */
export function SceneBackground({ height }: { height: number }): ReactElement {
  const colors = useThemeColors();
  const hillHeight = Math.round(0.4 * height);

  return (
    <View aria-hidden className="absolute inset-x-0 top-0 bg-info-tint" style={{ height }}>
      <Svg width="100%" height={height - hillHeight} viewBox="0 0 360 170" preserveAspectRatio="xMinYMin meet">
        <Circle cx={58} cy={58} r={34} fill={mascotColors.coinFace} opacity={0.25} />
        <Circle cx={58} cy={58} r={22} fill={mascotColors.coinFace} />
        <G fill={colors.info} opacity={0.12}>
          <Path d={CLOUD_PATH} transform="translate(132 66) scale(1.2)" />
          <Path d={CLOUD_PATH} transform="translate(262 30) scale(0.8)" />
        </G>
      </Svg>
      <Svg width="100%" height={hillHeight} viewBox="0 0 360 80" preserveAspectRatio="none">
        <Path d="M0 26q70-38 170 4 110-52 190-12v62H0Z" fill={mascotColors.smallLeaf} opacity={0.3} />
        <Path d="M0 60q180-34 360 0v21H0Z" fill={colors.successTint} />
      </Svg>
    </View>
  );
}
