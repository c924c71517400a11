import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BalanceFigure } from '@/components/features/BalanceFigure';
import { Sparkline } from '@/components/features/Sparkline';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { SavingsOverview } from '@/services/savings';

import { useNextCentLabel } from './useNextCentLabel';

export function CompactSavingsCard({ overview }: { overview: SavingsOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { child, balanceHistoryCents, nextCent } = overview;
  const nextCentLabel = useNextCentLabel(nextCent);

  return (
    <Card padded={false} className="flex-row items-center gap-2 px-4 py-3">
      <View className="flex-1">
        <BalanceFigure balanceCents={child.balanceCents} variant="largeTitle" align="left" />
        <Text variant="caption" weight="medium" tone={child.todayInterestCents > 0 ? 'success' : 'muted'}>
          {t('childHome.interestToday', { amount: formatMoney(child.todayInterestCents) })}
        </Text>
        {nextCentLabel !== null && (
          <Text variant="caption" weight="medium" tone="success">
            {nextCentLabel}
          </Text>
        )}
      </View>
      <Sparkline
        balancesCents={balanceHistoryCents}
        color={child.color}
        height={48}
        className="w-1/6 min-[360px]:w-1/4"
      />
    </Card>
  );
}
