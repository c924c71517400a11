import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { maxFontScales, typography, type TextVariant } from '@/theme/tokens';
import { toneColorNames, type Tone } from '@/theme/tones';
import { useThemeColors } from '@/theme/useThemeColors';

const fontWeights = { regular: '400', medium: '500', bold: '700' } as const;
const headingVariants: readonly TextVariant[] = ['largeTitle', 'title', 'heading'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: keyof typeof fontWeights;
  /** Marks the text as a figure: its digits have equal widths and it gets no heading role. */
  tabular?: boolean;
}

/** Size, weight and color come from the props. Use `className` for layout and alignment only. */
export function Text({
  variant = 'body',
  tone = 'neutral',
  weight,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useThemeColors();
  const isHeading = headingVariants.includes(variant) && !tabular;

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        { ...typography[variant], color: colors[toneColorNames[tone]] },
        weight && { fontWeight: fontWeights[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
