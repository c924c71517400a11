import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { HORIZON_MONTH_STOPS } from '@/domain/projection';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useThemeColors';

import { formatHorizon } from './formatHorizon';

const LAST_STOP_INDEX = HORIZON_MONTH_STOPS.length - 1;
const END_STOPS = [Math.min(...HORIZON_MONTH_STOPS), Math.max(...HORIZON_MONTH_STOPS)];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HorizonSliderProps {
  horizonMonths: number;
  onChange: (horizonMonths: number) => void;
}

export function HorizonSlider({ horizonMonths, onChange }: HorizonSliderProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const colors = useThemeColors();
  const stopIndex = HORIZON_MONTH_STOPS.indexOf(horizonMonths);
  // Constant during a drag: an intermediate `value` that arrives after the release would pull the thumb back.
  const [committedIndex, setCommittedIndex] = useState(stopIndex);

  function selectStop(newStopIndex: number): void {
    const newHorizonMonths = HORIZON_MONTH_STOPS[Math.round(newStopIndex)];
    if (newHorizonMonths !== undefined && newHorizonMonths !== horizonMonths) {
      haptics.playPattern('selection');
      onChange(newHorizonMonths);
    }
  }

  function commitStop(newStopIndex: number): void {
    selectStop(newStopIndex);
    setCommittedIndex(newStopIndex);
  }

  function commitAdjacentStop({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    commitStop(actionName === 'increment' ? Math.min(stopIndex + 1, LAST_STOP_INDEX) : Math.max(stopIndex - 1, 0));
  }

  return (
    // The native iOS slider receives no label and speaks a percentage, so screen readers operate this view.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('grow.slider')}
      aria-valuemin={0}
      aria-valuemax={LAST_STOP_INDEX}
      aria-valuenow={stopIndex}
      aria-valuetext={formatHorizon(horizonMonths, t)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={commitAdjacentStop}
    >
      <View aria-hidden>
        <Slider
          minimumValue={0}
          maximumValue={LAST_STOP_INDEX}
          step={1}
          value={committedIndex}
          tapToSeek
          thumbSize={28}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.switchTrack}
          style={{ height: spacing.touch }}
          onValueChange={selectStop}
          onSlidingComplete={commitStop}
        />
        <View className="flex-row justify-between">
          {END_STOPS.map((stopMonths) => (
            <Text key={stopMonths} variant="caption" tone="muted">
              {formatHorizon(stopMonths, t)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
