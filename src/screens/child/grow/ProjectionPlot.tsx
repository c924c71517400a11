import { area } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { ProjectionPoint } from '@/domain/projection';
import { useThemeColors } from '@/theme/useThemeColors';

import type { ProjectionGeometry } from './projectionGeometry';

interface ProjectionPlotProps {
  points: ProjectionPoint[];
  markedPoint: ProjectionPoint;
  geometry: ProjectionGeometry;
}

export function ProjectionPlot({ points, markedPoint, geometry }: ProjectionPlotProps): ReactElement {
  const colors = useThemeColors();
  const { width, height, xScale, yScale, ticksCents } = geometry;
  const buildInterestArea = area<ProjectionPoint>()
    .x((point) => xScale(point.dayOffset))
    .y0((point) => yScale(point.withoutInterestCents))
    .y1((point) => yScale(point.withInterestCents));
  const buildBaseline = buildInterestArea.lineY0();
  const buildGrowthLine = buildInterestArea.lineY1();
  const markerX = xScale(markedPoint.dayOffset);
  const markerY = yScale(markedPoint.withInterestCents);

  return (
    <Svg width={width} height={height}>
      {ticksCents.map((tickCents) => (
        <Line key={tickCents} x1={0} x2={width} y1={yScale(tickCents)} y2={yScale(tickCents)} stroke={colors.border} />
      ))}
      <Path d={buildInterestArea(points) ?? ''} fill={colors.success} fillOpacity={0.16} />
      <Path d={buildBaseline(points) ?? ''} fill="none" stroke={colors.muted} strokeWidth={2} strokeDasharray="5 5" />
      <Path
        d={buildGrowthLine(points) ?? ''}
        fill="none"
        stroke={colors.success}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Line
        x1={markerX}
        x2={markerX}
        y1={markerY}
        y2={yScale(markedPoint.withoutInterestCents)}
        stroke={colors.success}
        strokeOpacity={0.3}
      />
      <Circle cx={markerX} cy={markerY} r={6} fill={colors.success} stroke={colors.card} strokeWidth={2} />
    </Svg>
  );
}
