import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { HORIZON_MONTH_STOPS } from '@/domain/projection';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useThemeColors';

import { formatHorizon } from './formatHorizon';

const LAST_STOP_INDEX = HORIZON_MONTH_STOPS.length - 1;
const END_STOPS = [Math.min(...HORIZON_MONTH_STOPS), Math.max(...HORIZON_MONTH_STOPS)];

interface HorizonSliderProps {
  horizonMonths: number;
  onChange: (horizonMonths: number) => void;
}

export function HorizonSlider({ horizonMonths, onChange }: HorizonSliderProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const colors = useThemeColors();
  const stopIndex = HORIZON_MONTH_STOPS.indexOf(horizonMonths);

  function selectStop(newStopIndex: number): void {
    const newHorizonMonths = HORIZON_MONTH_STOPS[Math.round(newStopIndex)];
    if (newHorizonMonths !== undefined && newHorizonMonths !== horizonMonths) {
      haptics.playPattern('selection');
      onChange(newHorizonMonths);
    }
  }

  return (
    <View>
      <Slider
        accessibilityLabel={t('grow.slider')}
        accessibilityValue={{ text: formatHorizon(horizonMonths, t) }}
        aria-valuenow={stopIndex}
        minimumValue={0}
        maximumValue={LAST_STOP_INDEX}
        step={1}
        value={stopIndex}
        tapToSeek
        thumbSize={28}
        thumbTintColor={colors.primary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.switchTrack}
        style={{ height: spacing.touch }}
        onValueChange={selectStop}
      />
      <View aria-hidden className="flex-row justify-between">
        {END_STOPS.map((stopMonths) => (
          <Text key={stopMonths} variant="caption" tone="muted">
            {formatHorizon(stopMonths, t)}
          </Text>
        ))}
      </View>
    </View>
  );
}
