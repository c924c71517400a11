import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerItem } from '@/domain/ledger';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatList';

import { AmountRow } from './AmountRow';

interface LedgerRowProps {
  childId: string;
  item: LedgerItem;
}

/** Memoized, so that loading an older month does not render the loaded rows again. */
export const LedgerRow = memo(function LedgerRow({ childId, item }: LedgerRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();

  if (item.kind === 'interest') {
    return (
      <AmountRow
        type="interest"
        title={t('ledger.types.interest')}
        subtitle={t('ledger.interestDayCount', { count: item.total.dayCount })}
        amountCents={item.total.amountCents}
        onPress={() => navigation.navigate('InterestDays', { childId, month: item.month })}
      />
    );
  }

  const { id, type, emoji, note, amountCents, occurredOn, voidedOn } = item.entry;
  const typeLabel = t(`ledger.types.${type}`);
  return (
    <AmountRow
      type={type}
      emoji={emoji}
      title={note || typeLabel}
      subtitle={joinDetails(voidedOn ? t('ledger.voided') : note && typeLabel, formatRelativeDate(occurredOn))}
      amountCents={amountCents}
      isVoided={voidedOn !== null}
      onPress={() => navigation.navigate('TransactionDetail', { transactionId: id })}
    />
  );
});
