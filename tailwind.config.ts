import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { createTailwindColors } from './src/theme/colorVariables';
import { CONTENT_MAX_WIDTH, motion, radii, spacing, typography } from './src/theme/tokens';

function toPixelScale(scale: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(scale).map(([name, size]) => [name, `${size}px`]));
}

export default {
  // NativeWind can override the system color scheme only in class mode.
  darkMode: 'class',
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  // React Native components need no CSS reset, and this one adds a placeholder color from outside the theme.
  corePlugins: { preflight: false },
  theme: {
    colors: createTailwindColors(),
    extend: {
      borderRadius: toPixelScale(radii),
      spacing: toPixelScale(spacing),
      fontSize: toPixelScale({ input: typography.strong.fontSize }),
      maxWidth: toPixelScale({ content: CONTENT_MAX_WIDTH }),
      scale: { pressed: String(motion.pressScale) },
    },
  },
} satisfies Config;
