import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/theme/useThemeColors';

export function ProjectionLegend(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const series = [
    { label: t('grow.withInterest'), color: colors.success },
    { label: t('grow.withoutInterest'), color: colors.muted, dashArray: '5 4' },
  ];

  return (
    <View aria-hidden className="mt-1 flex-row flex-wrap justify-center gap-x-4">
      {series.map(({ label, color, dashArray }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          <Svg width={14} height={4}>
            <Line x1={0} x2={14} y1={2} y2={2} stroke={color} strokeWidth={2.5} strokeDasharray={dashArray} />
          </Svg>
          <Text variant="caption" tone="muted" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
