import fc from 'fast-check';

import { MAX_BALANCE_CENTS } from '../model/accrual';

const MAX_AMOUNT_CENTS = Number(MAX_BALANCE_CENTS);

/** Mostly small amounts, with some near the maximum balance and some invalid. */
export const amountCentsArbitrary = fc.oneof(
  { weight: 16, arbitrary: fc.integer({ min: 1, max: 5000 }) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }) },
  { weight: 2, arbitrary: fc.integer({ min: MAX_AMOUNT_CENTS - 2000, max: MAX_AMOUNT_CENTS }) },
  { weight: 1, arbitrary: fc.constantFrom(0, -1, MAX_AMOUNT_CENTS + 1) },
);
