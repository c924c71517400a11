import { z } from 'zod';

import { isUnassigned } from '../assignment';
import { requiresWeekdays } from '../recurrence';
import { ASSIGNMENT_MODES, RECURRENCES } from '../types';
import {
  createTextSchema,
  emojiSchema,
  type FormValues,
  idSchema,
  localDateSchema,
  parseNumberField,
  weekdaySchema,
} from './fields';

export const MAX_CHORE_TITLE_LENGTH = 50;
export const MAX_CHORE_DESCRIPTION_LENGTH = 300;
export const MAX_CLAIMS_PER_OCCURRENCE = 10;
const MAX_REWARD_CENTS = 999_999;

export const rewardCentsSchema = z
  .int('validation.amountFormat')
  .positive('validation.amountRequired')
  .max(MAX_REWARD_CENTS, 'validation.rewardTooLarge');

function hasUniqueItems(items: unknown[]): boolean {
  return new Set(items).size === items.length;
}

/** What every stored chore satisfies, including one whose last assignee was deleted. */
export const choreFieldsSchema = z
  .object({
    title: createTextSchema(MAX_CHORE_TITLE_LENGTH).min(1, 'validation.choreTitleRequired'),
    description: createTextSchema(MAX_CHORE_DESCRIPTION_LENGTH),
    emoji: emojiSchema,
    rewardCents: rewardCentsSchema,
    assignmentMode: z.enum(ASSIGNMENT_MODES),
    assignees: z.array(idSchema).refine(hasUniqueItems),
    startDate: localDateSchema,
    recurrence: z.enum(RECURRENCES),
    weekdays: z.array(weekdaySchema).refine(hasUniqueItems),
    maxClaims: z.int().min(1).max(MAX_CLAIMS_PER_OCCURRENCE),
  })
  .refine(({ recurrence, weekdays }) => !requiresWeekdays(recurrence) || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'validation.weekdayRequired',
  });

export const choreInputSchema = choreFieldsSchema
  .refine((chore) => !isUnassigned(chore), { path: ['assignees'], error: 'validation.assigneeRequired' })
  .transform((chore) => ({
    ...chore,
    assignees: chore.assignmentMode === 'all' ? [] : chore.assignees,
    weekdays: requiresWeekdays(chore.recurrence) ? chore.weekdays : [],
  }));

export type ChoreInput = z.infer<typeof choreInputSchema>;

export type ChoreFormValues = FormValues<ChoreInput, 'rewardCents'>;

export const choreFormSchema = z
  .custom<ChoreFormValues>()
  .transform((values) => ({ ...values, rewardCents: parseNumberField(values.rewardCents) }))
  .pipe(choreInputSchema);
