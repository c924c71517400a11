import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Figure } from '@/components/ui/Figure';

const RADIUS = 64;
const DIAMETER = 2 * RADIUS;
const RING_WIDTH = 16;
const GAP_RADIANS = 0.04;

interface Segment {
  color: string;
  value: number;
}

const buildSlices = pie<Segment>()
  .value((segment) => segment.value)
  .padAngle(GAP_RADIANS);
const buildArcPath = arc<PieArcDatum<Segment>>()
  .innerRadius(RADIUS - RING_WIDTH)
  .outerRadius(RADIUS)
  .cornerRadius(3);

interface RingChartProps {
  segments: Segment[];
  centerText: string;
  /** Spoken by screen readers. */
  summary: string;
}

export function RingChart({ segments, centerText, summary }: RingChartProps): ReactElement {
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width={DIAMETER} height={DIAMETER} viewBox={`${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`}>
        {buildSlices(segments).map((slice) => (
          <Path key={slice.index} d={buildArcPath(slice) ?? ''} fill={slice.data.color} />
        ))}
      </Svg>
      <View className="absolute inset-0 justify-center px-5">
        <Figure variant="heading">{centerText}</Figure>
      </View>
    </View>
  );
}
