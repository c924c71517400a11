import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

interface ConfettiParticleProps {
  color: string;
  leftPercent: number;
  delayMs: number;
  fallDistance: number;
  rotationDegrees: number;
}

export function ConfettiParticle({
  color,
  leftPercent,
  delayMs,
  fallDistance,
  rotationDegrees,
}: ConfettiParticleProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: motion.confettiDurationMs, easing: Easing.out(Easing.quad) };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.85, 1], [0, 1, 1, 0]),
    transform: [{ translateY: progress.get() * fallDistance }, { rotate: `${progress.get() * rotationDegrees}deg` }],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', left: `${leftPercent}%` }, animatedStyle]}>
      <View className="h-3.5 w-2 rounded-sm" style={{ backgroundColor: color }} />
    </Animated.View>
  );
}
