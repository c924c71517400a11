import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';

import type { DeviceLocale, Haptics } from '@/platform/types';
import type { ServiceContext } from '@/services/context';
import type { ParentSession } from '@/stores/parentSessionStore';
import type { ToastState } from '@/stores/toastStore';

/** The objects that live as long as one `<App />` instance. */
export interface Runtime {
  serviceContext: ServiceContext;
  haptics: Haptics;
  locale: DeviceLocale;
  parentSessionStore: StoreApi<ParentSession>;
  toastStore: StoreApi<ToastState>;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeProvider ancestor');
  }
  return runtime;
}
