import { createInterestLesson, listSpendingOptionsCents, projectYearInterestCents } from '../interestLesson';
import { MAX_BALANCE_CENTS } from '../money';

describe('createInterestLesson', () => {
  it("uses the child's own balance and rate", () => {
    const savings = { balanceCents: 300, annualRateBasisPoints: 500 };

    expect(createInterestLesson(savings)).toEqual({ ...savings, isExample: false });
  });

  it.each([
    ['is zero', 0, 500],
    ['earns the same whole cents in two of the compared years', 20, 500],
    ['reaches the maximum within ten years', 500_000, 10_000],
    ['cannot double below the maximum', 6_000_000_000, 200],
    ['is the maximum', MAX_BALANCE_CENTS, 500],
  ])('replaces a balance that %s', (_, balanceCents, annualRateBasisPoints) => {
    const lesson = createInterestLesson({ balanceCents, annualRateBasisPoints });

    expect(lesson).toEqual({ balanceCents: 10_000, annualRateBasisPoints, isExample: true });
  });

  it.each([0, 1])('replaces a rate of %i basis points', (annualRateBasisPoints) => {
    const lesson = createInterestLesson({ balanceCents: 500, annualRateBasisPoints });

    expect(lesson).toEqual({ balanceCents: 500, annualRateBasisPoints: 1000, isExample: true });
  });

  it('replaces both values when both are zero', () => {
    const lesson = createInterestLesson({ balanceCents: 0, annualRateBasisPoints: 0 });

    expect(lesson).toEqual({ balanceCents: 10_000, annualRateBasisPoints: 1000, isExample: true });
  });
});

describe('projectYearInterestCents', () => {
  it.each([
    [1, 1052],
    [2, 1162],
  ])('returns the interest of year %i alone', (year, expectedCents) => {
    expect(projectYearInterestCents({ balanceCents: 10_000, annualRateBasisPoints: 1000 }, year)).toBe(expectedCents);
  });
});

describe('listSpendingOptionsCents', () => {
  it.each([
    ['the three largest round amounts and the balance', 13_328, [500, 1000, 2000, 13_328]],
    ['a round balance once', 500, [100, 200, 500]],
    ['only the balance when it is below 1.00', 80, [80]],
  ])('lists %s', (_, balanceCents, expectedCents) => {
    expect(listSpendingOptionsCents(balanceCents)).toEqual(expectedCents);
  });
});
