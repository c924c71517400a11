import { type InitialState, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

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

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
