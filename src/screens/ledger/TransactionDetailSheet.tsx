import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAmountTone } from '@/components/features/ledger/getAmountTone';
import { TransactionIcon } from '@/components/features/ledger/TransactionIcon';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetHeader } from '@/components/layout/SheetHeader';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { canVoidEntry } from '@/domain/ledger';
import { useFormatters } from '@/hooks/useFormatters';
import { useParentSession } from '@/hooks/useParentSession';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getChild } from '@/services/children';
import { getLedgerEntry } from '@/services/ledger';

import { VoidDialog } from './VoidDialog';

export function TransactionDetailSheet({ route }: ScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatSignedMoney } = useFormatters();
  const session = useParentSession();
  const entry = useServiceQuery(getLedgerEntry, route.params.transactionId);
  const child = useServiceQuery(getChild, entry.childId);
  const [isConfirmingVoid, setIsConfirmingVoid] = useState(false);
  const isVoidable = session.isActive && canVoidEntry(entry);

  return (
    <BottomSheet
      header={
        <SheetHeader
          leading={<TransactionIcon type={entry.type} emoji={entry.emoji} />}
          title={t(`ledger.types.${entry.type}`)}
          subtitle={child.name}
        />
      }
      footer={
        isVoidable && (
          <Button
            variant="dangerText"
            icon="arrow-undo"
            label={t('ledger.void.action')}
            onPress={() => setIsConfirmingVoid(true)}
          />
        )
      }
      dialog={
        isConfirmingVoid && (
          <VoidDialog entry={entry} childName={child.name} onCancel={() => setIsConfirmingVoid(false)} />
        )
      }
    >
      <Figure tone={getAmountTone(entry.amountCents, entry.voidedOn !== null)}>
        {formatSignedMoney(entry.amountCents)}
      </Figure>
      <ListCard>
        {entry.note !== '' && <ValueRow label={t('ledger.columns.description')} value={entry.note} />}
        <ValueRow label={t('ledger.columns.date')} value={formatDate(entry.occurredOn, 'medium')} />
        {entry.voidedOn !== null && (
          <ValueRow label={t('ledger.voided')} value={formatDate(entry.voidedOn, 'medium')} tone="danger" />
        )}
      </ListCard>
      {session.isActive && entry.type === 'chore_payment' && <Notice message={t('ledger.paymentIsFinal')} />}
      {session.isActive && entry.goalId !== null && <Notice message={t('ledger.purchaseIsFinal')} />}
    </BottomSheet>
  );
}
