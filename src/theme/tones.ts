import type { ColorName } from './colors';

/** A tinted surface paired with the color that is readable on it. */
export type Tint = 'neutral' | 'primary' | 'success' | 'danger' | 'info';

/** The color of text or an icon. Every `Tint` is also the `Tone` of its own content. */
export type Tone = Tint | 'muted' | 'inverse' | 'onPrimary' | 'onSuccess' | 'onDanger';

export const toneColorNames: Record<Tone, ColorName> = {
  neutral: 'foreground',
  primary: 'primaryText',
  success: 'success',
  danger: 'danger',
  info: 'info',
  muted: 'muted',
  inverse: 'background',
  onPrimary: 'onPrimary',
  onSuccess: 'onSuccess',
  onDanger: 'onDanger',
};

export const tintBackgroundClasses: Record<Tint, string> = {
  neutral: 'bg-field',
  primary: 'bg-primary-tint',
  success: 'bg-success-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
};

export const tintBorderClasses: Record<Tint, string> = {
  neutral: 'border-border',
  primary: 'border-primary/40',
  success: 'border-success/20',
  danger: 'border-danger/20',
  info: 'border-info/20',
};
