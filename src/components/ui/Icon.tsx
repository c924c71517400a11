import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toneColorNames, type Tone } from '@/theme/tones';
import { useThemeColors } from '@/theme/useThemeColors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 22, tone = 'neutral' }: IconProps): ReactElement {
  const colors = useThemeColors();

  // The glyph is empty until the font loads, so the wrapper reserves its size.
  return (
    <View aria-hidden className="items-center justify-center" style={{ minWidth: size, minHeight: size }}>
      <Ionicons name={name} size={size} color={colors[toneColorNames[tone]]} />
    </View>
  );
}
