import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

/** Returns an integer that moves to each new `targetValue` over 400 ms, or at once under Reduce Motion. */
export function useCountUp(targetValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [displayedValue, setDisplayedValue] = useState(targetValue);
  // The value is formatted as text on the JavaScript thread, so Reanimated's UI thread offers no gain here.
  const [animatedValue] = useState(() => new Animated.Value(targetValue));

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ value }) => setDisplayedValue(Math.round(value)));
    return () => animatedValue.removeListener(listenerId);
  }, [animatedValue]);

  const isAtTarget = displayedValue === targetValue;
  useEffect(() => {
    if (isAtTarget || isMotionReduced) {
      return undefined;
    }
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: motion.countUpDurationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, isAtTarget, isMotionReduced, targetValue]);

  return isMotionReduced ? targetValue : displayedValue;
}
