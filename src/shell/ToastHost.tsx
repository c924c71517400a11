import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Toast } from '@/components/ui/Toast';
import { useRuntime } from '@/hooks/useRuntime';

const TOAST_DURATIONS_MS = { success: 2500, danger: 5000 };

/** Clears the tab bar, or a footer with one button. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { toastStore, haptics } = useRuntime();
  const { toast, hideToast } = useStore(toastStore);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    haptics.playPattern(toast.tone === 'success' ? 'success' : 'error');
    const timeoutId = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [haptics, hideToast, toast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center px-gutter"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Toast key={toast.message} {...toast} />
    </View>
  );
}
