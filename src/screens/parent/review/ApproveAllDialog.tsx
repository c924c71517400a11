import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { groupByKey, sumValues } from '@/domain/collections';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useToday } from '@/hooks/useToday';
import { formatList } from '@/i18n/formatList';
import { approveInvoices } from '@/services/claims';
import type { ReviewQueue } from '@/services/review';

interface ApproveAllDialogProps {
  queue: ReviewQueue;
  onApproved: (message: string) => void;
  onCancel: () => void;
}

export function ApproveAllDialog({ queue, onApproved, onCancel }: ApproveAllDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { invoices, invoiceTotalCents } = queue;
  const count = invoices.length;
  const today = useToday();
  const earlyCount = invoices.filter((invoice) => invoice.occurrenceDate > today).length;
  const approval = useSubmitMutation(approveInvoices, () => onApproved(t('review.approveAll.done', { count })));

  const payments = [...groupByKey(invoices, (invoice) => invoice.childId).values()].map((childInvoices) =>
    t('review.approveAll.payment', {
      name: childInvoices[0]?.child.name,
      amount: formatMoney(sumValues(childInvoices, (invoice) => invoice.amountCents)),
    }),
  );

  return (
    <ConfirmDialog
      icon="checkmark-done"
      title={t('review.approveAll.title', { count })}
      message={t('review.approveAll.message', { payments: formatList(payments, 'and', t), count: earlyCount })}
      confirmLabel={t('review.pay', { amount: formatMoney(invoiceTotalCents) })}
      error={approval.errorMessage}
      onConfirm={() => approval.mutate(invoices.map((invoice) => invoice.id))}
      onCancel={onCancel}
    />
  );
}
