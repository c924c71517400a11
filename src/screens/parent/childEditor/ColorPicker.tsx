import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { childColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

const SINGLE_ROW_WIDTH = childColors.length * spacing.touch + 2 * spacing.gutter;

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const rowCount = useWindowDimensions().width >= SINGLE_ROW_WIDTH ? 1 : 2;

  return (
    <View role="radiogroup" aria-label={t('childEditor.color')} className="flex-row flex-wrap">
      {childColors.map((color) => (
        <PressableScale
          key={color.name}
          role="radio"
          aria-label={t(`common.colors.${color.name}`)}
          aria-checked={color.hex === value}
          className="items-center"
          style={{ width: `${(100 * rowCount) / childColors.length}%` }}
          onPress={() => onChange(color.hex)}
        >
          <View
            className="h-touch w-touch rounded-full border-2 p-[3px]"
            style={{ borderColor: color.hex === value ? color.hex : 'transparent' }}
          >
            <View className="flex-1 rounded-full" style={{ backgroundColor: color.hex }} />
          </View>
        </PressableScale>
      ))}
    </View>
  );
}
