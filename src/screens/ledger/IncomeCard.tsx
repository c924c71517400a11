import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { TypeTotal } from '@/domain/statement';
import type { TransactionType } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

import { RingChart } from './RingChart';

const TYPE_COLOR_NAMES: Record<TransactionType, ColorName> = {
  chore_payment: 'primary',
  allowance: 'info',
  deposit: 'chartAccent',
  interest: 'success',
  void: 'muted',
  withdrawal: 'danger',
};

interface IncomeCardProps {
  totals: TypeTotal[];
  totalCents: number;
}

export function IncomeCard({ totals, totalCents }: IncomeCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { formatMoney, formatShortMoney } = useFormatters();

  if (totals.length === 0) {
    return (
      <Card>
        <EmptyState compact title={t('statement.empty.title')} message={t('statement.empty.message')} />
      </Card>
    );
  }

  const segments = totals.map(({ type, amountCents }) => ({
    label: t(`statement.sources.${type}`),
    color: colors[TYPE_COLOR_NAMES[type]],
    value: amountCents,
  }));

  return (
    <Card className="gap-3">
      <Text role="heading" variant="strong">
        {t('statement.sourcesTitle')}
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3">
        <RingChart
          segments={segments}
          centerText={formatShortMoney(totalCents)}
          summary={t('statement.chartSummary', { amount: formatMoney(totalCents), count: totals.length })}
        />
        <View className="min-w-40 shrink grow gap-2">
          {segments.map(({ label, color, value }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}, ${formatMoney(value)}`}
              className="flex-row flex-wrap items-center gap-x-2"
            >
              <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
              <Text className="grow">{label}</Text>
              <Text weight="bold" tabular>
                {formatMoney(value)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
