import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { maxFontScales, typography, type TextVariant } from '@/theme/tokens';
import { toneColorNames, type Tone } from '@/theme/tones';
import { useThemeColors } from '@/theme/useThemeColors';

const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const;
const HEADING_VARIANTS: readonly TextVariant[] = ['largeTitle', 'title', 'heading'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: keyof typeof FONT_WEIGHTS;
  /** Marks the text as a figure: its digits have equal widths and it gets no heading role. */
  tabular?: boolean;
}

/** Size, weight and color come from the props. Use `className` for layout and alignment only. */
export function Text({
  variant = 'body',
  tone = 'neutral',
  weight,
  tabular = false,
  maxFontSizeMultiplier = maxFontScales[variant],
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useThemeColors();
  const isHeading = HEADING_VARIANTS.includes(variant) && !tabular;
  // Android scales lineHeight past maxFontSizeMultiplier, so capped text uses the font's own line height.
  const isScaleCapped = PixelRatio.getFontScale() > (maxFontSizeMultiplier ?? Infinity);
  const lineHeight = isScaleCapped ? undefined : typography[variant].lineHeight;

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        { ...typography[variant], lineHeight, color: colors[toneColorNames[tone]] },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
