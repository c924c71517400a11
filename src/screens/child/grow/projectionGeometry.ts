import { type ScaleLinear, scaleLinear } from 'd3-scale';

import type { ProjectionPoint } from '@/domain/projection';

/** Room for the marker at the plot's edges. */
const PLOT_PADDING = 9;
const APPROXIMATE_TICK_COUNT = 3;
/** The least span of the vertical axis, as a share of its lowest value. It keeps compact tick labels distinct. */
const MIN_SPAN_SHARE = 0.03;

export interface ProjectionGeometry {
  width: number;
  height: number;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  ticksCents: number[];
}

/** The vertical axis starts near the balance, because from zero a month of interest is thinner than the line. */
export function createProjectionGeometry(points: ProjectionPoint[], width: number, height: number): ProjectionGeometry {
  const horizonDays = Math.max(...points.map((point) => point.dayOffset));
  const minCents = Math.min(...points.map((point) => point.withoutInterestCents));
  const growthCents = Math.max(...points.map((point) => point.withInterestCents)) - minCents;
  // One cent for each tick keeps the ticks whole.
  const spanCents = Math.max(growthCents, minCents * MIN_SPAN_SHARE, APPROXIMATE_TICK_COUNT);
  const yScale = scaleLinear()
    .domain([minCents, minCents + spanCents])
    .range([height - PLOT_PADDING, PLOT_PADDING])
    .nice(APPROXIMATE_TICK_COUNT);

  return {
    width,
    height,
    xScale: scaleLinear([0, horizonDays], [PLOT_PADDING, width - PLOT_PADDING]).clamp(true),
    yScale,
    ticksCents: yScale.ticks(APPROXIMATE_TICK_COUNT),
  };
}

/** Returns the index of the evenly spaced point nearest to the horizontal position `x`. */
export function findNearestPointIndex({ xScale }: ProjectionGeometry, pointCount: number, x: number): number {
  const indexScale = xScale.copy().domain([0, pointCount - 1]);
  return Math.round(indexScale.invert(x));
}
