import { z } from 'zod';

import { createTextSchema, type FormValues, parseNumberField, positiveAmountCentsSchema } from './fields';

export const MAX_TRANSACTION_NOTE_LENGTH = 80;

export const transactionNoteSchema = createTextSchema(MAX_TRANSACTION_NOTE_LENGTH);

export const manualTransactionSchema = z.object({
  type: z.enum(['deposit', 'withdrawal']),
  amountCents: positiveAmountCentsSchema,
  note: transactionNoteSchema,
});

export type ManualTransaction = z.infer<typeof manualTransactionSchema>;

export type ManualTransactionFormValues = FormValues<ManualTransaction, 'amountCents'>;

export const manualTransactionFormSchema = z
  .custom<ManualTransactionFormValues>()
  .transform((values) => ({ ...values, amountCents: parseNumberField(values.amountCents) }))
  .pipe(manualTransactionSchema);
