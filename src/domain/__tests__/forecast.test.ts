import { buildAccrualInput, buildMondayAllowance } from '@test/builders';

import { estimateNextCent } from '../forecast';
import { estimateGoalDate } from '../goals';

describe('estimateGoalDate', () => {
  const input = buildAccrualInput({ balanceCents: 2000, annualRateBasisPoints: 1000, ...buildMondayAllowance(500) });

  it.each([
    [2000, '2027-01-04'],
    [6000, '2027-03-01'],
    [100_000_000, null],
  ])('for a target of %i cents returns %s', (targetCents, expectedDate) => {
    expect(estimateGoalDate({ ...input, targetCents })).toBe(expectedDate);
  });
});

describe('estimateNextCent', () => {
  it.each([
    [0, 500],
    [1000, 0],
    [9_999_999_999, 500],
  ])('returns null for %i cents at %i basis points', (balanceCents, annualRateBasisPoints) => {
    expect(estimateNextCent(buildAccrualInput({ balanceCents, annualRateBasisPoints }))).toBeNull();
  });
});
