import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/i18n/formatList';
import { approveInvoice } from '@/services/claims';
import type { PendingInvoice } from '@/services/review';

import { DecisionCard } from './DecisionCard';

interface InvoiceCardProps {
  invoice: PendingInvoice;
  onApproved: (message: string) => void;
}

export function InvoiceCard({ invoice, onApproved }: InvoiceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate, formatRelativeDate } = useFormatters();
  const today = useToday();
  const { child, occurrenceDate, invoiceNote } = invoice;
  const amount = formatMoney(invoice.amountCents);
  const approval = useServiceMutation(approveInvoice, {
    once: true,
    onSuccess: () => onApproved(t('review.paid', { amount, name: child.name })),
  });

  return (
    <DecisionCard
      child={child}
      title={invoice.choreTitle}
      emoji={invoice.choreEmoji}
      subtitle={joinDetails(child.name, formatRelativeDate(occurrenceDate))}
      amount={amount}
      refuseLabel={t('review.reject.action')}
      onRefuse={() => navigation.navigate('RejectInvoice', { claimId: invoice.id })}
      onApprove={() => approval.mutate(invoice.id)}
    >
      {occurrenceDate > today && (
        <Pill
          tint="info"
          icon="time"
          label={t('review.notDue', { date: formatDate(occurrenceDate, 'short') })}
          className="self-start"
        />
      )}
      {invoiceNote !== '' && (
        <View className="rounded-tile rounded-tl bg-field px-3 py-2">
          <Text>{t('review.quotedNote', { note: invoiceNote })}</Text>
        </View>
      )}
    </DecisionCard>
  );
}
