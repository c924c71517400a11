import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/platform/types';

const IDLE_TIMEOUT_MS = 3 * 60 * 1000;

export interface ParentSession {
  isActive: boolean;
  /** Does nothing in the background, where an asynchronous PIN operation can finish. */
  startSession: () => void;
  endSession: () => void;
  recordInput: () => void;
  endSessionIfIdle: () => void;
  /** Ends the session unless a share sheet or file picker is open, which Android also reports as `background`. */
  handleBackground: () => void;
  handleForeground: () => void;
  /** Runs an `operation` that opens a share sheet or file picker. */
  runWithSystemSheet: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export function createParentSessionStore(clock: Clock): StoreApi<ParentSession> {
  let lastInputAtMs = 0;
  let isSystemSheetOpen = false;
  let isInBackground = false;

  function recordInput(): void {
    lastInputAtMs = clock.getNow().getTime();
  }

  return createStore<ParentSession>((set, get) => ({
    isActive: false,
    recordInput,
    startSession: () => {
      if (!isInBackground) {
        recordInput();
        set({ isActive: true });
      }
    },
    endSession: () => set({ isActive: false }),
    endSessionIfIdle: () => {
      // The absolute value stops a backward clock change from extending the session.
      if (get().isActive && Math.abs(clock.getNow().getTime() - lastInputAtMs) >= IDLE_TIMEOUT_MS) {
        get().endSession();
      }
    },
    handleBackground: () => {
      isInBackground = true;
      if (!isSystemSheetOpen) {
        get().endSession();
      }
    },
    handleForeground: () => {
      isInBackground = false;
      get().endSessionIfIdle();
    },
    runWithSystemSheet: async (operation) => {
      isSystemSheetOpen = true;
      try {
        return await operation();
      } finally {
        isSystemSheetOpen = false;
      }
    },
  }));
}
