import { themeColors, type ThemeColors } from './colors';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

/** Opaque colors are stored as RGB channels so that opacity modifiers such as `border-success/20` work. */
export function createColorVariables({ overlay, ...opaqueColors }: ThemeColors): Record<string, string> {
  const variables: Record<string, string> = { '--color-overlay': overlay };
  for (const [name, hexColor] of Object.entries(opaqueColors)) {
    variables[`--color-${toKebabCase(name)}`] = toRgbChannels(hexColor);
  }
  return variables;
}

/** Returns the Tailwind palette, whose entries read the variables from `createColorVariables`. */
export function createTailwindColors(): Record<string, string> {
  const entries = Object.keys(themeColors.light)
    .map(toKebabCase)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`] as const);
  return { ...Object.fromEntries(entries), overlay: 'var(--color-overlay)', transparent: 'transparent' };
}
