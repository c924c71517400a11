import { useStore } from 'zustand';

import type { ToastState } from '@/stores/toastStore';

import { useRuntime } from './useRuntime';

export function useShowToast(): ToastState['showToast'] {
  return useStore(useRuntime().toastStore, (state) => state.showToast);
}
