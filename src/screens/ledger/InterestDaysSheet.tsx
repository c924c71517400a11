import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionIcon } from '@/components/features/ledger/TransactionIcon';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetHeader } from '@/components/layout/SheetHeader';
import { Figure } from '@/components/ui/Figure';
import { ListCard } from '@/components/ui/ListCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { sumValues } from '@/domain/collections';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { listInterestDays } from '@/services/ledger';

export function InterestDaysSheet({ route }: ScreenProps<'InterestDays'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatDate, formatSignedMoney } = useFormatters();
  const { childId, month } = route.params;
  const transactions = useServiceQuery(listInterestDays, childId, month);

  return (
    <BottomSheet
      header={
        <SheetHeader
          leading={<TransactionIcon type="interest" />}
          title={t('ledger.types.interest')}
          subtitle={formatMonth(month)}
        />
      }
    >
      <Figure tone="success">{formatSignedMoney(sumValues(transactions, ({ amountCents }) => amountCents))}</Figure>
      <ListCard>
        {transactions.map(({ id, occurredOn, amountCents }) => (
          <ValueRow
            key={id}
            label={formatDate(occurredOn, 'short')}
            value={formatSignedMoney(amountCents)}
            tone="success"
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
