import { buildMondayAllowance } from '@test/builders';

import { countDoublingDays, projectBalanceCents, sampleProjection } from '../projection';

describe('projection', () => {
  it.each([
    [10_000, 1000, 12, 11_052],
    [100_000, 1000, 12, 110_516],
    [100_000, 3650, 1, 103_044],
    [10_000, 0, 120, 10_000],
    [0, 1000, 120, 0],
  ])(
    'grows %i cents at %i basis points over %i months to %i cents',
    (balanceCents, annualRateBasisPoints, horizonMonths, expectedCents) => {
      expect(projectBalanceCents({ balanceCents, annualRateBasisPoints, horizonMonths })).toBe(expectedCents);
    },
  );

  it('samples 30 distinct days from today, even over one month', () => {
    const points = sampleProjection({ balanceCents: 10_000, annualRateBasisPoints: 1000, horizonMonths: 1 });

    expect(new Set(points.map((point) => point.dayOffset)).size).toBe(30);
    expect(points[0]).toEqual({ dayOffset: 0, withInterestCents: 10_000, withoutInterestCents: 10_000 });
  });

  it('adds the allowances after today to both lines and compounds them on one', () => {
    const allowance = { ...buildMondayAllowance(10_000), today: '2027-01-04' };

    const points = sampleProjection({ balanceCents: 0, annualRateBasisPoints: 3650, horizonMonths: 1, allowance });

    // 10,000 × (1.001^23 + 1.001^16 + 1.001^9 + 1.001^2)
    expect(points.at(-1)).toEqual({ dayOffset: 30, withInterestCents: 40_504, withoutInterestCents: 40_000 });
  });

  it('stops both lines at the maximum balance', () => {
    const allowance = { ...buildMondayAllowance(500), today: '2027-01-04' };

    const points = sampleProjection({
      balanceCents: 9_999_999_000,
      annualRateBasisPoints: 10_000,
      horizonMonths: 120,
      allowance,
    });

    expect(points.at(-1)).toMatchObject({ withInterestCents: 9_999_999_999, withoutInterestCents: 9_999_999_999 });
  });
});

describe('countDoublingDays', () => {
  it.each([
    [1000, 2531],
    [3650, 694],
    [0, null],
  ])('at %i basis points returns %j', (annualRateBasisPoints, expectedDays) => {
    expect(countDoublingDays(annualRateBasisPoints)).toBe(expectedDays);
  });
});
