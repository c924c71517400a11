import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { maxFontScales, spacing, typography, type TextVariant } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import { Text } from './Text';

/** Upper bounds for the heavy weights of San Francisco and Roboto. */
function estimateCharacterWidthEm(character: string): number {
  if (/[.,\s]/.test(character)) {
    return 0.32;
  }
  if (/[\d$€£+−-]/.test(character)) {
    return 0.68;
  }
  return 1;
}

interface FigureProps {
  children: string;
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

/** A number on one line, shrunk to fit its container. Inside a row, wrap it in a `flex-1` view. */
export function Figure({ children, variant = 'display', tone, align = 'center' }: FigureProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);

  // Until the first layout, assume a full-width card: a gutter and the card's padding on each side.
  const availableWidth = measuredWidth > 0 ? measuredWidth : windowWidth - 4 * spacing.gutter;
  const textWidthEm = Array.from(children).reduce((total, character) => total + estimateCharacterWidthEm(character), 0);
  const scale = Math.min(fontScale, maxFontScales[variant] ?? fontScale);
  const fontSize = Math.min(typography[variant].fontSize * scale, availableWidth / textWidthEm);

  return (
    <View className="self-stretch" onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}>
      <Text
        variant={variant}
        tone={tone}
        tabular
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: typography[variant].lineHeight * scale, textAlign: align }}
      >
        {children}
      </Text>
    </View>
  );
}
