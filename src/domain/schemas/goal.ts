import { z } from 'zod';

import { createTextSchema, emojiSchema, type FormValues, parseNumberField, positiveAmountCentsSchema } from './fields';

export const MAX_GOAL_NAME_LENGTH = 40;

export const goalInputSchema = z.object({
  name: createTextSchema(MAX_GOAL_NAME_LENGTH).min(1, 'validation.goalNameRequired'),
  emoji: emojiSchema,
  priceCents: positiveAmountCentsSchema,
});

export type GoalInput = z.infer<typeof goalInputSchema>;

export type GoalFormValues = FormValues<GoalInput, 'priceCents'>;

export const goalFormSchema = z
  .custom<GoalFormValues>()
  .transform((values) => ({ ...values, priceCents: parseNumberField(values.priceCents) }))
  .pipe(goalInputSchema);
