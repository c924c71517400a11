import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAmountTone } from '@/components/features/ledger/getAmountTone';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { PeriodSwitcher } from '@/components/ui/PeriodSwitcher';
import { ValueRow } from '@/components/ui/ValueRow';
import { addCalendarMonths } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { useParentSession } from '@/hooks/useParentSession';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getChild } from '@/services/children';
import { getStatement } from '@/services/statements';

import { IncomeCard } from './IncomeCard';
import { ShareLedgerButton } from './ShareLedgerButton';
import { StatementFooter } from './StatementFooter';

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatMoney, formatSignedMoney } = useFormatters();
  const session = useParentSession();
  const { childId } = route.params;
  const [month, setMonth] = useState(route.params.month);
  const child = useServiceQuery(getChild, childId);
  const statement = useServiceQuery(getStatement, childId, month);

  return (
    <Screen
      header={
        <Header
          title={t('statement.title', { name: child.name })}
          action={session.isActive && <ShareLedgerButton childId={childId} />}
        />
      }
    >
      <Card padded={false} className="px-1.5 py-0.5">
        <PeriodSwitcher
          title={formatMonth(month)}
          previousDisabled={month <= statement.firstMonth}
          nextDisabled={month >= statement.lastMonth}
          onPrevious={() => setMonth(addCalendarMonths(month, -1))}
          onNext={() => setMonth(addCalendarMonths(month, 1))}
        />
      </Card>
      <IncomeCard totals={statement.moneyIn} totalCents={statement.moneyInCents} />
      <ListCard>
        <ValueRow label={t('statement.opening')} value={formatMoney(statement.openingBalanceCents)} />
        <ValueRow
          label={t('statement.moneyIn')}
          value={formatSignedMoney(statement.moneyInCents)}
          tone={getAmountTone(statement.moneyInCents)}
        />
        <ValueRow label={t('statement.moneyOut')} value={formatSignedMoney(statement.moneyOutCents)} />
        <ValueRow
          label={t(month === statement.lastMonth ? 'statement.current' : 'statement.closing')}
          value={formatMoney(statement.closingBalanceCents)}
        />
      </ListCard>
      <StatementFooter statement={statement} />
    </Screen>
  );
}
