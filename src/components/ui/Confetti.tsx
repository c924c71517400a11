import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ConfettiLayer, type ConfettiLayerProps } from './ConfettiLayer';

/** Particles move in layers, because each animated view is slow to mount. */
const LAYERS: ConfettiLayerProps[] = [
  { delayMs: 0, fallDistance: 260, driftDistance: 18, offsetPercent: 3 },
  { delayMs: 100, fallDistance: 190, driftDistance: -22, offsetPercent: 33 },
  { delayMs: 220, fallDistance: 130, driftDistance: 12, offsetPercent: 68 },
  { delayMs: 340, fallDistance: 70, driftDistance: -14, offsetPercent: 97 },
];

/** Falls once from the top of its parent on mount. Change its `key` to replay it. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) {
    return null;
  }

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {LAYERS.map((layer) => (
        <ConfettiLayer key={layer.delayMs} {...layer} />
      ))}
    </View>
  );
}
