import './global.css';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { themeColors, type ColorScheme } from './colors';
import { ColorSchemeContext } from './ColorSchemeContext';
import { createColorVariables } from './colorVariables';

const themeVariables = {
  light: vars(createColorVariables(themeColors.light)),
  dark: vars(createColorVariables(themeColors.dark)),
};

interface ThemeProviderProps {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // The keyboard and the share sheet follow the native color scheme.
  useEffect(() => {
    nativeColorScheme.set(appearance);
  }, [appearance]);

  // The root view is visible during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(themeColors[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext.Provider value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={themeVariables[scheme]}>
        {children}
      </View>
    </ColorSchemeContext.Provider>
  );
}
