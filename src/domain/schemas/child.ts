import { z } from 'zod';

import { parseRateBasisPoints } from '../money';
import { ALLOWANCE_FREQUENCIES, type AllowanceSchedule } from '../types';
import { amountCentsSchema, createTextSchema, emojiSchema, type FormValues, parseNumberField } from './fields';

export const MAX_CHILD_NAME_LENGTH = 30;
export const MAX_ALLOWANCE_MONTH_DAY = 28;
export const MAX_RATE_BASIS_POINTS = 10_000;

function hasAllowanceAmount({ allowanceFreq, allowanceAmountCents }: AllowanceSchedule): boolean {
  return allowanceFreq === 'none' || allowanceAmountCents > 0;
}

function hasValidAllowanceDay({ allowanceFreq, allowanceDay }: AllowanceSchedule): boolean {
  switch (allowanceFreq) {
    case 'none':
      return true;
    case 'weekly':
      return allowanceDay <= 6;
    case 'monthly':
      return allowanceDay >= 1;
  }
}

export const childProfileSchema = z
  .object({
    name: createTextSchema(MAX_CHILD_NAME_LENGTH).min(1, 'validation.childNameRequired'),
    avatar: emojiSchema,
    color: z.string().regex(/^#[0-9A-F]{6}$/i),
    annualRateBasisPoints: z
      .int('validation.rateFormat')
      .nonnegative('validation.rateFormat')
      .max(MAX_RATE_BASIS_POINTS, 'validation.rateFormat'),
    allowanceFreq: z.enum(ALLOWANCE_FREQUENCIES),
    allowanceAmountCents: amountCentsSchema,
    allowanceDay: z.int().min(0).max(MAX_ALLOWANCE_MONTH_DAY),
  })
  .refine(hasAllowanceAmount, { path: ['allowanceAmountCents'], error: 'validation.amountRequired' })
  .refine(hasValidAllowanceDay, { path: ['allowanceDay'], error: 'validation.allowanceDayRequired' });

export type ChildProfile = z.infer<typeof childProfileSchema>;

export const newChildSchema = childProfileSchema.safeExtend({ startingBalanceCents: amountCentsSchema });

export type NewChild = z.infer<typeof newChildSchema>;

export type ChildFormValues = FormValues<
  NewChild,
  'annualRateBasisPoints' | 'allowanceAmountCents' | 'startingBalanceCents'
>;

export const childFormSchema = z
  .custom<ChildFormValues>()
  .transform((values) => ({
    ...values,
    annualRateBasisPoints: parseNumberField(values.annualRateBasisPoints, parseRateBasisPoints),
    allowanceAmountCents: values.allowanceFreq === 'none' ? 0 : parseNumberField(values.allowanceAmountCents),
    startingBalanceCents: parseNumberField(values.startingBalanceCents),
  }))
  .pipe(newChildSchema);
