import { addChild, createTestFamily, openAppOn } from '@test/builders';
import type { FakeClock } from '@test/fakes/clock';

import type { ServiceContext } from '../context';
import { getInterestTotals, getSavingsOverview } from '../savings';

let context: ServiceContext;
let clock: FakeClock;

beforeEach(async () => {
  ({ context, clock } = await createTestFamily());
});

describe('the savings overview', () => {
  it("shows one day's interest and each closing balance after a catch-up", () => {
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
    openAppOn({ context, clock }, '2027-01-07');

    expect(getSavingsOverview(context, childId)).toMatchObject({
      child: { todayInterestCents: 100 },
      balanceHistoryCents: [100_100, 100_200, 100_300, 100_300],
      nextCent: null,
    });
  });

  it('shows progress toward the next cent on a small balance', () => {
    const childId = addChild(context, { startingBalanceCents: 1000, annualRateBasisPoints: 500 });
    openAppOn({ context, clock }, '2027-01-11');

    expect(getSavingsOverview(context, childId).nextCent).toEqual({
      progress: 0.958902,
      dayCount: 1,
      interestCents: 1,
    });
  });

  it("separates this month's interest from the total", () => {
    openAppOn({ context, clock }, '2027-01-30');
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
    openAppOn({ context, clock }, '2027-02-02');

    expect(getInterestTotals(context, childId)).toEqual({ allTimeCents: 300, thisMonthCents: 100 });
  });
});
