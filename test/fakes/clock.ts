import { addDays } from 'date-fns/addDays';

import type { Clock } from '@/platform/types';

export interface FakeClock extends Clock {
  setNow(now: Date): void;
  /** Moves by calendar days, keeping the local time of day across daylight saving changes. */
  advanceDays(dayCount: number): void;
  advanceMs(durationMs: number): void;
}

/** Creates a clock that stays at `initialNow` until it is moved. */
export function createFakeClock(initialNow: Date): FakeClock {
  let nowMs = initialNow.getTime();

  return {
    getNow: () => new Date(nowMs),
    setNow(now) {
      nowMs = now.getTime();
    },
    advanceDays(dayCount) {
      nowMs = addDays(nowMs, dayCount).getTime();
    },
    advanceMs(durationMs) {
      nowMs += durationMs;
    },
  };
}
