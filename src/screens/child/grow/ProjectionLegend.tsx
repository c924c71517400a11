import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import type { ProjectionPoint } from '@/domain/projection';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/theme/useThemeColors';

export function ProjectionLegend({ point }: { point: ProjectionPoint }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useThemeColors();
  const series = [
    { label: t('grow.withInterest'), cents: point.withInterestCents, tone: 'success', dashes: undefined },
    { label: t('grow.withoutInterest'), cents: point.withoutInterestCents, tone: 'muted', dashes: '5 4' },
  ] as const;

  return (
    <View className="mt-2 flex-row gap-2">
      {series.map(({ label, cents, tone, dashes }) => (
        <View key={label} className="flex-1">
          <View className="flex-row items-center justify-center gap-1.5">
            <Svg width={14} height={4}>
              <Line x1={0} x2={14} y1={2} y2={2} stroke={colors[tone]} strokeWidth={2.5} strokeDasharray={dashes} />
            </Svg>
            <Text variant="caption" tone="muted" className="shrink">
              {label}
            </Text>
          </View>
          <Figure variant="strong" tone={tone}>
            {formatMoney(cents)}
          </Figure>
        </View>
      ))}
    </View>
  );
}
