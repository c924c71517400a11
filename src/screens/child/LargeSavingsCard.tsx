import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SavingsCard } from '@/components/features/SavingsCard';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { SavingsOverview } from '@/services/savings';

import { useNextCentLabel } from './useNextCentLabel';

export function LargeSavingsCard({ overview }: { overview: SavingsOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { child, balanceHistoryCents, nextCent } = overview;
  const nextCentLabel = useNextCentLabel(nextCent);
  const hasInterest = child.todayInterestCents > 0;

  return (
    <SavingsCard
      label={t('childHome.savings')}
      balanceCents={child.balanceCents}
      history={{ balancesCents: balanceHistoryCents, color: child.color }}
    >
      <Pill
        icon={hasInterest ? 'leaf' : undefined}
        tint={hasInterest ? 'success' : 'neutral'}
        label={t('childHome.interestToday', { amount: formatMoney(child.todayInterestCents) })}
      />
      {nextCent && (
        <View className="mt-3 w-full max-w-60 gap-1.5">
          <ProgressBar label={t('childHome.nextCentProgress')} progress={nextCent.progress} tone="success" />
          <Text variant="caption" weight="bold" tone="success" className="text-center">
            {nextCentLabel}
          </Text>
        </View>
      )}
    </SavingsCard>
  );
}
