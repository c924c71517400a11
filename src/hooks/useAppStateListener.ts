import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppStateListener(expectedState: AppStateStatus, onEnter: () => void): void {
  const handleChange = useEffectEvent((state: AppStateStatus) => {
    if (state === expectedState) {
      onEnter();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}
