import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { addLocalDays } from '@/domain/dates';
import type { ProjectionPoint } from '@/domain/projection';
import type { LocalDate } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { typography } from '@/theme/tokens';

import { createProjectionGeometry, findNearestPointIndex } from './projectionGeometry';
import { ProjectionPlot } from './ProjectionPlot';

const MIN_PLOT_HEIGHT = 136;
const MAX_PLOT_HEIGHT = 400;
/** The height of everything else on the Grow tab. */
const RESERVED_HEIGHT = 720;
const AXIS_CHARACTER_WIDTH = 8.5;
/** A drag scrolls the tab unless it first moves this far horizontally. */
const DRAG_ACTIVATION_DISTANCE = 6;

interface ProjectionChartProps {
  points: ProjectionPoint[];
  today: LocalDate;
  /** Spoken by screen readers. */
  summary: string;
  touchedPoint: ProjectionPoint | undefined;
  /** Receives the index of the point under the finger, and `null` on release. */
  onTouch: (pointIndex: number | null) => void;
}

/** The marker is on the touched point, and on the last point otherwise. */
export function ProjectionChart({
  points,
  today,
  summary,
  touchedPoint,
  onTouch,
}: ProjectionChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatCompactMoney, formatDate } = useFormatters();
  const { width, onLayout } = useMeasuredWidth();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.min(Math.max(availableHeight, MIN_PLOT_HEIGHT), MAX_PLOT_HEIGHT);

  const geometry = createProjectionGeometry(points, width, height);
  const lastPoint = points.at(-1);
  if (!lastPoint) {
    return null;
  }

  const ticks = geometry.ticksCents.map((cents) => ({ label: formatCompactMoney(cents), y: geometry.yScale(cents) }));
  const axisWidth = Math.max(...ticks.map(({ label }) => label.length), 4) * AXIS_CHARACTER_WIDTH + 4;
  const reportTouch = ({ x }: { x: number }): void => onTouch(findNearestPointIndex(geometry, points.length, x));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onBegin(reportTouch)
    .onUpdate(reportTouch)
    .onFinalize(() => onTouch(null));

  return (
    <View accessible role="img" aria-label={summary}>
      <View className="flex-row">
        <View style={{ width: axisWidth }}>
          {ticks.map(({ label, y }) => (
            <Text
              key={y}
              variant="caption"
              tone="muted"
              allowFontScaling={false}
              style={{ position: 'absolute', top: y - typography.caption.lineHeight / 2 }}
            >
              {label}
            </Text>
          ))}
        </View>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={{ flex: 1, height }} onLayout={onLayout}>
            {width > 0 && (
              <ProjectionPlot points={points} markedPoint={touchedPoint ?? lastPoint} geometry={geometry} />
            )}
          </View>
        </GestureDetector>
      </View>
      <View className="flex-row justify-between" style={{ marginLeft: axisWidth }}>
        <Text variant="caption" tone="muted">
          {t('time.now')}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDate(addLocalDays(today, lastPoint.dayOffset), 'shortMonthYear')}
        </Text>
      </View>
    </View>
  );
}
