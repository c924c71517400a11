import { useContext } from 'react';

import { themeColors, type ThemeColors } from './colors';
import { ColorSchemeContext } from './ColorSchemeContext';

/** For components that take no `className`, such as Svg, Slider and LinearGradient. */
export function useThemeColors(): ThemeColors {
  return themeColors[useContext(ColorSchemeContext)];
}
