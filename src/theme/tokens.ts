import type { TextStyle } from 'react-native';

export const radii = { sheet: 28, hero: 24, card: 20, button: 16, input: 14, tile: 14 };

export const spacing = { gutter: 16, 'sheet-gutter': 20, touch: 44, control: 52 };

export const CONTENT_MAX_WIDTH = 560;

/** Below this window height, keypads and Welcome use their smaller sizes. */
export const COMPACT_WINDOW_HEIGHT = 720;

export const typography = {
  display: { fontSize: 48, lineHeight: 58, fontWeight: '800', letterSpacing: -1 },
  largeTitle: { fontSize: 32, lineHeight: 39, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits on the system font scale. Variants that are not listed scale without a limit. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  largeTitle: 1.4,
  title: 1.6,
  heading: 2,
};

/** A header does not scroll, so larger text in it would crowd out the content. */
export const HEADER_MAX_FONT_SCALE = 1.4;

export const motion = {
  pressScale: 0.97,
  fadeDurationMs: 180,
  countUpDurationMs: 400,
  confettiDurationMs: 1800,
  sheetSpring: { damping: 32, stiffness: 340, mass: 1, overshootClamping: true },
};
