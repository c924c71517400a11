import { createStore, type StoreApi } from 'zustand/vanilla';

type ToastTone = 'success' | 'danger';

export interface ToastState {
  toast: { message: string; tone: ToastTone } | null;
  /** Replaces the current toast. */
  showToast: (message: string, tone?: ToastTone) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message, tone = 'success') => set({ toast: { message, tone } }),
    hideToast: () => set({ toast: null }),
  }));
}
