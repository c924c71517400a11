import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { childColors, mascotColors } from '@/theme/colors';

import { ConfettiParticle } from './ConfettiParticle';

const [pink, purple, blue] = childColors;
const palette = [pink.hex, mascotColors.largeLeaf, purple.hex, mascotColors.coinRim, blue.hex];
const particleColors = Array.from({ length: 5 }, () => palette).flat();

// The modular steps scatter adjacent particles without a random source.
const particles = particleColors.map((color, index) => ({
  color,
  leftPercent: ((index + 0.5) / particleColors.length) * 100,
  delayMs: (index * 173) % 400,
  fallDistance: 70 + ((index * 97) % 250),
  rotationDegrees: ((index * 251) % 720) - 360,
}));

/** Falls once from the top of its parent on mount. Change its `key` to replay it. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  // Mounting the particles in a second render keeps their cost out of the tap that shows them.
  const isFirstRender = useDeferredValue(false, true);
  if (isMotionReduced || isFirstRender) {
    return null;
  }

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {particles.map((particle) => (
        <ConfettiParticle key={particle.leftPercent} {...particle} />
      ))}
    </View>
  );
}
