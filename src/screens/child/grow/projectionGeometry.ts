import { type ScaleLinear, scaleLinear } from 'd3-scale';

import type { ProjectionPoint } from '@/domain/projection';

export const PLOT_HEIGHT = 148;
/** Room for the marker at the plot's edges. */
const PLOT_PADDING = 9;
const APPROXIMATE_TICK_COUNT = 3;

export interface ProjectionGeometry {
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  ticksCents: number[];
}

export function createProjectionGeometry(points: ProjectionPoint[], width: number): ProjectionGeometry {
  const horizonDays = Math.max(...points.map((point) => point.dayOffset));
  const maxCents = Math.max(...points.map((point) => point.withInterestCents), 1);
  const yScale = scaleLinear([0, maxCents], [PLOT_HEIGHT - PLOT_PADDING, PLOT_PADDING]);

  return {
    xScale: scaleLinear([0, horizonDays], [PLOT_PADDING, width - PLOT_PADDING]).clamp(true),
    yScale,
    ticksCents: yScale.ticks(APPROXIMATE_TICK_COUNT).filter(Number.isInteger),
  };
}

/** Returns the index of the evenly spaced point nearest to the horizontal position `x`. */
export function findNearestPointIndex({ xScale }: ProjectionGeometry, pointCount: number, x: number): number {
  const indexScale = xScale.copy().domain([0, pointCount - 1]);
  return Math.round(indexScale.invert(x));
}
