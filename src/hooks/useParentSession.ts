import { useStore } from 'zustand';

import type { ParentSession } from '@/stores/parentSessionStore';

import { useRuntime } from './useRuntime';

export function useParentSession(): ParentSession {
  return useStore(useRuntime().parentSessionStore);
}
