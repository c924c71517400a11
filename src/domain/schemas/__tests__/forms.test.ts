import type { z } from 'zod';

import { childFormSchema } from '../child';
import { choreFormSchema } from '../chore';
import { newFamilySchema } from '../family';
import { goalFormSchema } from '../goal';
import { invoiceNoteSchema, reasonSchema } from '../notes';
import { manualTransactionFormSchema } from '../transaction';

/** Returns the first message for each field, which is the one that a form shows. */
function getFieldErrors(schema: z.ZodType, values: object): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[issue.path.join('.')] ??= issue.message;
  }
  return errors;
}

describe('childFormSchema', () => {
  const values = {
    name: ' Mia ',
    avatar: '🦊',
    color: '#E8458B',
    annualRateBasisPoints: '100',
    allowanceFreq: 'weekly',
    allowanceAmountCents: '3,50',
    allowanceDay: 6,
    startingBalanceCents: '',
  };

  it('converts typed text to stored values', () => {
    expect(childFormSchema.parse(values)).toMatchObject({
      name: 'Mia',
      annualRateBasisPoints: 10_000,
      allowanceAmountCents: 350,
      startingBalanceCents: 0,
    });
  });

  it.each([
    ['name', '  ', 'validation.childNameRequired'],
    ['name', 'a'.repeat(31), 'validation.textTooLong'],
    ['annualRateBasisPoints', '100.01', 'validation.rateFormat'],
    ['annualRateBasisPoints', 'five', 'validation.rateFormat'],
    ['allowanceAmountCents', '', 'validation.amountRequired'],
    ['allowanceDay', 7, 'validation.allowanceDayRequired'],
    ['startingBalanceCents', '100000000', 'validation.amountTooLarge'],
  ])('refuses %s %j with %s', (field, value, message) => {
    expect(getFieldErrors(childFormSchema, { ...values, [field]: value })).toEqual({ [field]: message });
  });

  it.each([
    [0, false],
    [1, true],
    [28, true],
    [29, false],
  ])('treats monthly day %i as valid: %s', (allowanceDay, isValid) => {
    expect(childFormSchema.safeParse({ ...values, allowanceFreq: 'monthly', allowanceDay }).success).toBe(isValid);
  });

  it('ignores the hidden amount when there is no allowance', () => {
    expect(
      childFormSchema.parse({ ...values, allowanceFreq: 'none', allowanceAmountCents: 'abc' }).allowanceAmountCents,
    ).toBe(0);
  });
});

describe('choreFormSchema', () => {
  const values = {
    title: 'Dishes',
    description: '',
    emoji: '🍽️',
    rewardCents: '9,999.99',
    assignmentMode: 'specific',
    assignees: ['mia'],
    startDate: '2027-01-04',
    recurrence: 'weekly',
    weekdays: [1],
    maxClaims: 10,
  };

  it('accepts the largest reward and claim count', () => {
    expect(choreFormSchema.parse(values)).toMatchObject({ rewardCents: 999_999, maxClaims: 10 });
  });

  it.each([
    ['title', 'validation.choreTitleRequired', ''],
    ['title', 'validation.textTooLong', 'a'.repeat(51)],
    ['description', 'validation.textTooLong', 'a'.repeat(301)],
    ['rewardCents', 'validation.amountRequired', '0'],
    ['rewardCents', 'validation.rewardTooLarge', '10000'],
    ['assignees', 'validation.assigneeRequired', []],
    ['weekdays', 'validation.weekdayRequired', []],
  ])('refuses %s with %s', (field, message, value) => {
    expect(getFieldErrors(choreFormSchema, { ...values, [field]: value })).toEqual({ [field]: message });
  });

  it.each([{ maxClaims: 0 }, { maxClaims: 11 }, { startDate: '2027-02-29' }, { weekdays: [1, 1] }])(
    'refuses %j',
    (changes) => {
      expect(choreFormSchema.safeParse({ ...values, ...changes }).success).toBe(false);
    },
  );

  it('reports every empty field at once', () => {
    const errors = getFieldErrors(choreFormSchema, {
      ...values,
      title: '',
      rewardCents: '',
      weekdays: [],
      assignees: [],
    });

    expect(Object.keys(errors)).toEqual(['title', 'rewardCents', 'weekdays', 'assignees']);
  });

  it('drops the assignees and weekdays that the chosen modes do not use', () => {
    expect(choreFormSchema.parse({ ...values, assignmentMode: 'all', recurrence: 'daily' })).toMatchObject({
      assignees: [],
      weekdays: [],
    });
  });
});

describe('manualTransactionFormSchema', () => {
  const values = { type: 'deposit', amountCents: '4', note: '' };

  it.each([
    ['amountCents', '1,234', 'validation.amountFormat'],
    ['amountCents', '-5', 'validation.amountFormat'],
    ['amountCents', 'abc', 'validation.amountFormat'],
    ['amountCents', '', 'validation.amountRequired'],
    ['note', 'a\0b', 'validation.textUnsupported'],
  ])('refuses %s %j with %s', (field, value, message) => {
    expect(getFieldErrors(manualTransactionFormSchema, { ...values, [field]: value })).toEqual({ [field]: message });
  });

  it('limits the note to 80 UTF-16 units, as the text field does', () => {
    expect(manualTransactionFormSchema.safeParse({ ...values, note: '🎁'.repeat(40) }).success).toBe(true);
    expect(manualTransactionFormSchema.safeParse({ ...values, note: '🎁'.repeat(41) }).success).toBe(false);
  });
});

it.each([
  ['name', '', 'validation.familyNameRequired'],
  ['currencySymbol', '', 'validation.currencySymbolRequired'],
  ['currencySymbol', 'EURO', 'validation.textTooLong'],
  ['currencySymbol', '1', 'validation.currencySymbolFormat'],
])('refuses the family %s %j with %s', (field, value, message) => {
  const values = { name: 'The Riveras', currencySymbol: 'CHF', weekStart: 1, [field]: value };

  expect(getFieldErrors(newFamilySchema, values)).toEqual({ [field]: message });
});

it('requires a name and a price for a goal', () => {
  expect(getFieldErrors(goalFormSchema, { name: '', emoji: '🚲', priceCents: '' })).toEqual({
    name: 'validation.goalNameRequired',
    priceCents: 'validation.amountRequired',
  });
});

it.each(Object.entries({ invoiceNoteSchema, reasonSchema }))('limits %s to 120 characters', (_, schema) => {
  expect(schema.safeParse('a'.repeat(120)).success).toBe(true);
  expect(schema.safeParse('a'.repeat(121)).success).toBe(false);
});
