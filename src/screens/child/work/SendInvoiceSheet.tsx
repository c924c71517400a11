import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/features/forms/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { invoiceFormSchema, MAX_INVOICE_NOTE_LENGTH } from '@/domain/schemas/notes';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getClaim, submitInvoice } from '@/services/claims';

import { ChoreSheetHeader } from '../ChoreSheetHeader';
import { RewardFigure } from '../RewardFigure';

export function SendInvoiceSheet({ route }: ScreenProps<'SendInvoice'>): ReactElement {
  const { t } = useTranslation();
  const claim = useServiceQuery(getClaim, route.params.claimId);
  const form = useForm({ resolver: zodResolver(invoiceFormSchema), defaultValues: { note: '' } });

  return (
    <FormSheet
      form={form}
      saveInput={(context, { note }) => submitInvoice(context, claim.id, note)}
      successMessage={t('work.invoice.done')}
      submitButton={{ label: t('work.invoice.confirm'), icon: 'paper-plane' }}
      header={<ChoreSheetHeader emoji={claim.choreEmoji} title={claim.choreTitle} date={claim.occurrenceDate} />}
    >
      <RewardFigure label={t('work.invoice.amount')} amountCents={claim.amountCents} />
      <FormTextField
        control={form.control}
        name="note"
        variant="sheet"
        label={t('work.invoice.note')}
        placeholder={t('work.invoice.notePlaceholder')}
        maxLength={MAX_INVOICE_NOTE_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
