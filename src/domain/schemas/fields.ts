import { z } from 'zod';

import { MAX_BALANCE_CENTS, parseAmountCents } from '../money';

// Issue messages in this directory are translation keys, which forms show beside the field.

const MAX_EMOJI_LENGTH = 32;
const MIN_LOCAL_DATE = '1900-01-01';
/** SQLite truncates bound text at a NUL, and UTF-8 cannot encode an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.iso.datetime();
export const localDateSchema = z.iso.date().refine((date) => date >= MIN_LOCAL_DATE);
export const weekdaySchema = z.int().min(0).max(6);

export const amountCentsSchema = z
  .int('validation.amountFormat')
  .nonnegative('validation.amountFormat')
  .max(MAX_BALANCE_CENTS, 'validation.amountTooLarge');

export const positiveAmountCentsSchema = amountCentsSchema.positive('validation.amountRequired');

/** `maxLength` counts UTF-16 units, like the `maxLength` of a TextInput. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength, 'validation.textTooLong')
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'validation.textUnsupported');
}

export const emojiSchema = createTextSchema(MAX_EMOJI_LENGTH).min(1);

/** An input whose `TextKey` fields hold text as typed. The keys are unchanged so that each issue reaches its field. */
export type FormValues<Input, TextKey extends keyof Input> = Omit<Input, TextKey> & Record<TextKey, string>;

/** Returns 0 for a blank field, and for unparsable text `NaN`, which number schemas report as a format issue. */
export function parseNumberField(text: string, parseText: (text: string) => number | null = parseAmountCents): number {
  return text.trim() === '' ? 0 : (parseText(text) ?? NaN);
}
