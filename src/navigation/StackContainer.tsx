import { type InitialState, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useNavigationTheme } from '@/theme/useNavigationTheme';

import { Stack } from './Stack';

interface StackContainerProps {
  initialState?: InitialState;
  /** `Stack.Screen` and `Stack.Group` elements. */
  children: ReactNode;
}

/** Has no `linking` configuration, so no URL can open a screen. */
export function StackContainer({ initialState, children }: StackContainerProps): ReactElement {
  const theme = useNavigationTheme();
  const { toastStore } = useRuntime();
  const routeCountRef = useRef(initialState?.routes.length ?? 1);

  // A toast reports on the screen where it appears, so it must not cover the next one that opens.
  function hideToastOnPush(state: NavigationState | undefined): void {
    const routeCount = state?.routes.length ?? 0;
    if (routeCount > routeCountRef.current) {
      toastStore.getState().hideToast();
    }
    routeCountRef.current = routeCount;
  }

  return (
    <NavigationContainer theme={theme} initialState={initialState} onStateChange={hideToastOnPush}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
