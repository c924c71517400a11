import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormatters } from '@/hooks/useFormatters';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';

const VERTICAL_PADDING = 6;

interface SparklineProps {
  /** Daily balances, oldest first. */
  balancesCents: number[];
  color: string;
  height: number;
  className?: string;
}

export function Sparkline({ balancesCents, color, height, className }: SparklineProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { width, onLayout } = useMeasuredWidth();

  // The first day's single balance is drawn as a step up from zero.
  const values = balancesCents.length === 1 ? [0, 0, ...balancesCents, ...balancesCents] : balancesCents;
  const isEmpty = Math.max(...values) === 0;
  const xScale = scaleLinear([0, values.length - 1], [0, width]);
  const yScale = scaleLinear()
    .domain([Math.min(...values), Math.max(...values)])
    .range([height - VERTICAL_PADDING, VERTICAL_PADDING]);
  const buildArea = area<number>((_, index) => xScale(index), height, yScale).curve(curveMonotoneX);
  const buildLine = buildArea.lineY1();

  const summary = t('ledger.historySummary', {
    count: balancesCents.length,
    first: formatMoney(balancesCents[0] ?? 0),
    last: formatMoney(balancesCents.at(-1) ?? 0),
  });

  return (
    <View accessible role="img" aria-label={summary} className={className} style={{ height }} onLayout={onLayout}>
      <Svg width={width} height={height}>
        {!isEmpty && <Path d={buildArea(values) ?? ''} fill={color} fillOpacity={0.14} />}
        <Path
          d={buildLine(values) ?? ''}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={isEmpty ? '1 7' : undefined}
        />
      </Svg>
    </View>
  );
}
