import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { childColors, mascotColors } from '@/theme/colors';
import { motion } from '@/theme/tokens';

const [pink, purple, blue] = childColors;
const PARTICLE_COLORS = [pink.hex, mascotColors.largeLeaf, purple.hex, mascotColors.coinRim, blue.hex];

export interface ConfettiLayerProps {
  delayMs: number;
  fallDistance: number;
  driftDistance: number;
  /** Shifts the particles horizontally, so that layers do not line up. */
  offsetPercent: number;
}

export function ConfettiLayer({
  delayMs,
  fallDistance,
  driftDistance,
  offsetPercent,
}: ConfettiLayerProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: motion.confettiDurationMs, easing: Easing.out(Easing.quad) };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.85, 1], [0, 1, 1, 0]),
    transform: [{ translateX: progress.get() * driftDistance }, { translateY: progress.get() * fallDistance }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      {/* The modular steps scatter the particles without a random source. */}
      {PARTICLE_COLORS.map((color, index) => (
        <View
          key={color}
          className="absolute h-3.5 w-2 rounded-sm"
          style={{
            backgroundColor: color,
            left: `${(offsetPercent + index * 20) % 100}%`,
            top: (offsetPercent + index * 29) % 50,
            transform: [{ rotate: `${offsetPercent + index * 67}deg` }],
          }}
        />
      ))}
    </Animated.View>
  );
}
