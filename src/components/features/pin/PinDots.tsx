import { cx } from 'class-variance-authority';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const SHAKE_STEP_MS = 55;

interface PinDotsProps {
  dotCount: number;
  filledCount: number;
  /** The dots shake each time this increases. */
  rejectionCount: number;
}

export function PinDots({ dotCount, filledCount, rejectionCount }: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const translateX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  useEffect(() => {
    if (rejectionCount > 0) {
      translateX.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }))));
    }
  }, [rejectionCount, translateX]);

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={t('pin.digitsEntered', { count: filledCount })}
        className="flex-row justify-center gap-4"
      >
        {Array.from({ length: dotCount }, (_, index) => (
          <View
            key={index}
            className={cx(
              'h-4 w-4 rounded-full border-2',
              index < filledCount ? 'border-primary bg-primary' : 'border-muted',
            )}
          />
        ))}
      </View>
    </Animated.View>
  );
}
