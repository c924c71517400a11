import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { StatCard } from '@/components/ui/StatCard';
import type { Statement } from '@/domain/statement';
import { useFormatters } from '@/hooks/useFormatters';

export function StatementFooter({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShare } = useFormatters();
  const { moneyIn, moneyOut, paidChoreCount, savedShare } = statement;
  const voidMessages = [...moneyIn, ...moneyOut]
    .filter(({ type }) => type === 'void')
    .map(({ amountCents }) =>
      t(amountCents > 0 ? 'statement.voidedWithdrawals' : 'statement.voidedDeposits', {
        amount: formatMoney(Math.abs(amountCents)),
      }),
    );

  return (
    <>
      {voidMessages.length > 0 && <Notice icon="arrow-undo" message={voidMessages.join(' ')} />}
      <View className="flex-row gap-2.5">
        {paidChoreCount > 0 && (
          <StatCard value={String(paidChoreCount)} label={t('statement.choresPaid', { count: paidChoreCount })} />
        )}
        {savedShare !== null && <StatCard value={formatShare(savedShare)} label={t('statement.savedShare')} />}
      </View>
    </>
  );
}
