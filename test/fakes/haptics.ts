import type { HapticPattern, Haptics } from '@/platform/types';

export interface FakeHaptics extends Haptics {
  /** Every pattern passed to `playPattern`, oldest first. */
  readonly playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];

  return {
    playedPatterns,
    playPattern(pattern) {
      playedPatterns.push(pattern);
    },
  };
}
