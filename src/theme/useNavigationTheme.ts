import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import { themeColors } from './colors';
import { ColorSchemeContext } from './ColorSchemeContext';

export function useNavigationTheme(): Theme {
  const scheme = useContext(ColorSchemeContext);

  return useMemo(() => {
    const { primary, background, card, foreground, border, danger } = themeColors[scheme];
    return {
      dark: scheme === 'dark',
      colors: { primary, background, card, text: foreground, border, notification: danger },
      fonts: DefaultTheme.fonts,
    };
  }, [scheme]);
}
