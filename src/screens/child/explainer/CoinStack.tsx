import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { mascotColors } from '@/theme/colors';

/** In the units of the view box. */
const STACK_WIDTH = 60;
const COIN_HEIGHT = 11;

export function CoinStack({ coinCount, width }: { coinCount: number; width: number }): ReactElement {
  const stackHeight = coinCount * COIN_HEIGHT + 2;

  return (
    <Svg width={width} height={(width * stackHeight) / STACK_WIDTH} viewBox={`0 0 ${STACK_WIDTH} ${stackHeight}`}>
      {Array.from({ length: coinCount }, (_, index) => (
        <Rect
          key={index}
          x={index % 2 === 0 ? 1 : 4}
          y={index * COIN_HEIGHT + 1}
          width={STACK_WIDTH - 5}
          height={COIN_HEIGHT}
          rx={4}
          fill={index % 2 === 0 ? mascotColors.coinFace : mascotColors.coinRim}
          stroke={mascotColors.coinEdge}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
