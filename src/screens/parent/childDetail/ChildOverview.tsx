import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoalSummary } from '@/components/features/GoalSummary';
import { SavingsCard } from '@/components/features/SavingsCard';
import { ActionTile } from '@/components/ui/ActionTile';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { StatCard } from '@/components/ui/StatCard';
import { MAX_BALANCE_CENTS } from '@/domain/money';
import { useAllowanceLabel } from '@/hooks/useAllowanceLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { joinDetails } from '@/i18n/formatList';
import { listGoalProgress } from '@/services/goals';
import { getInterestTotals, type SavingsOverview } from '@/services/savings';

export function ChildOverview({ overview }: { overview: SavingsOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRate } = useFormatters();
  const { child, balanceHistoryCents } = overview;
  const childId = child.id;
  const interestTotals = useServiceQuery(getInterestTotals, childId);
  const goals = useServiceQuery(listGoalProgress, childId);
  const allowanceLabel = useAllowanceLabel(child);
  const hasInterest = child.annualRateBasisPoints > 0;
  const rateLabel = hasInterest
    ? t('ledger.annualRate', { rate: formatRate(child.annualRateBasisPoints) })
    : t('ledger.noInterest');
  const hasHistory = balanceHistoryCents.some((balanceCents) => balanceCents > 0);

  return (
    <View className="gap-3">
      <SavingsCard
        label={t('ledger.columns.balance')}
        balanceCents={child.balanceCents}
        history={hasHistory ? { balancesCents: balanceHistoryCents, color: child.color } : undefined}
      >
        <Pill icon="leaf" tint={hasInterest ? 'success' : 'neutral'} label={joinDetails(rateLabel, allowanceLabel)} />
      </SavingsCard>
      {child.balanceCents === MAX_BALANCE_CENTS && <Notice message={t('ledger.maximumReached')} />}
      <View className="flex-row flex-wrap gap-2.5">
        <ActionTile
          icon="add-circle"
          tint="success"
          label={t('ledger.deposit.action')}
          onPress={() => navigation.navigate('ManualTransaction', { childId, type: 'deposit' })}
        />
        <ActionTile
          icon="remove-circle"
          tint="danger"
          label={t('ledger.withdrawal.action')}
          onPress={() => navigation.navigate('ManualTransaction', { childId, type: 'withdrawal' })}
        />
        <ActionTile
          icon="create"
          tint="primary"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditChild', { childId })}
        />
      </View>
      <View className="flex-row gap-2.5">
        <StatCard value={formatMoney(interestTotals.allTimeCents)} label={t('ledger.interestInTotal')} />
        <StatCard value={formatMoney(interestTotals.thisMonthCents)} label={t('ledger.interestThisMonth')} />
      </View>
      {goals.length > 0 && (
        <Section title={t('goals.title')}>
          <ListCard>
            {goals.map((goalProgress) => (
              <GoalSummary key={goalProgress.goal.id} goalProgress={goalProgress} />
            ))}
          </ListCard>
        </Section>
      )}
    </View>
  );
}
