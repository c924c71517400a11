const lightColors = {
  background: '#F5F1EB',
  card: '#FFFFFF',
  field: '#EFEAE2',
  border: '#E9E4DC',
  foreground: '#1C1917',
  muted: '#6B645F',
  primary: '#F59424',
  onPrimary: '#1C1917',
  primaryText: '#A34A08',
  primaryTint: '#FDEFD9',
  success: '#047857',
  onSuccess: '#FFFFFF',
  successTint: '#E3F5EC',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerTint: '#FDECEC',
  info: '#1D4ED8',
  infoTint: '#E7EEFD',
  chartAccent: '#E8458B',
  switchTrack: '#948C85',
  switchThumb: '#FFFFFF',
  overlay: '#0000004D',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: ThemeColors = {
  background: '#0A0A0F',
  card: '#141418',
  field: '#202026',
  border: '#26262C',
  foreground: '#F5F5F5',
  muted: '#9A9AA3',
  primary: '#5B5EEA',
  onPrimary: '#FFFFFF',
  primaryText: '#A5B4FC',
  primaryTint: '#1E1F3A',
  success: '#34D399',
  onSuccess: '#0A0A0F',
  successTint: '#11271F',
  danger: '#F87171',
  onDanger: '#0A0A0F',
  dangerTint: '#2E171A',
  info: '#7DB4FB',
  infoTint: '#14233A',
  chartAccent: '#F472B6',
  switchTrack: '#64646E',
  switchThumb: '#FFFFFF',
  overlay: '#000000B3',
};

export const themeColors: Record<ColorScheme, ThemeColors> = { light: lightColors, dark: darkColors };

/** For rings, dots and charts, never for text. Each `name` is a key under `common.colors`. */
export const childColors = [
  { name: 'pink', hex: '#E8458B' },
  { name: 'purple', hex: '#8B5CF6' },
  { name: 'blue', hex: '#3B82F6' },
  { name: 'teal', hex: '#0D9488' },
  { name: 'green', hex: '#16A34A' },
  { name: 'gold', hex: '#B7791F' },
  { name: 'orange', hex: '#EA580C' },
  { name: 'gray', hex: '#64748B' },
] as const;

export const mascotColors = {
  stem: '#059669',
  largeLeaf: '#10B981',
  smallLeaf: '#34D399',
  coinEdge: '#D97706',
  coinRim: '#FBB040',
  coinFace: '#FDCB6B',
  features: '#5C380F',
  cheek: '#F59424',
};

/** Appends `opacity` (0 to 1) to a `#RRGGBB` color as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
