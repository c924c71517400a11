import {
  addChild,
  addInvoice,
  addTransaction,
  buildMondayAllowance,
  createTestFamily,
  openAppOn,
} from '@test/builders';
import type { FakeClock } from '@test/fakes/clock';

import { confirmBackupSaved, exportBackup } from '../backup';
import { dismissSkippedAllowances } from '../children';
import { approveInvoice } from '../claims';
import type { ServiceContext } from '../context';
import { getDashboard } from '../dashboard';
import { recordChildVisit } from '../earnings';
import { voidTransaction } from '../ledger';
import { getInterestTotals, getSavingsOverview } from '../savings';

let context: ServiceContext;
let clock: FakeClock;

beforeEach(async () => {
  ({ context, clock } = await createTestFamily());
});

describe('the earnings summary', () => {
  it('does not appear for the starting balance or interest alone', () => {
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
    clock.advanceDays(2);

    expect(recordChildVisit(context, childId)).toBeNull();
  });

  it('totals each source, with interest last', () => {
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
    approveInvoice(context, addInvoice(context, childId, { title: 'Dishes', rewardCents: 250 }).claimId);
    clock.advanceDays(1);

    expect(recordChildVisit(context, childId)).toMatchObject({
      totalCents: 350,
      sources: [
        { type: 'chore_payment', amountCents: 250, note: 'Dishes' },
        { type: 'interest', amountCents: 100 },
      ],
    });
  });

  it('appears once', () => {
    const childId = addChild(context, buildMondayAllowance(300));
    clock.advanceDays(14);

    expect(recordChildVisit(context, childId)?.totalCents).toBe(600);
    expect(recordChildVisit(context, childId)).toBeNull();
  });

  it('ignores a voided deposit', () => {
    const childId = addChild(context);
    voidTransaction(context, addTransaction(context, childId, 400));

    expect(recordChildVisit(context, childId)).toBeNull();
  });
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

    expect(getSavingsOverview(context, childId).nextCent).toEqual({ progress: 0.958902, dayCount: 1 });
  });

  it("separates this month's interest from the total", () => {
    openAppOn({ context, clock }, '2027-01-30');
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
    openAppOn({ context, clock }, '2027-02-02');

    expect(getInterestTotals(context, childId)).toEqual({ allTimeCents: 300, thisMonthCents: 100 });
  });
});

describe('the dashboard', () => {
  it('reports skipped allowances until dismissed', () => {
    const childId = addChild(context, buildMondayAllowance(500));
    openAppOn({ context, clock }, '2027-10-11');
    openAppOn({ context, clock }, '2027-10-12');
    expect(getDashboard(context).children).toMatchObject([{ skippedAllowanceCount: 16, skippedAllowanceCents: 8000 }]);

    dismissSkippedAllowances(context, childId);

    expect(getDashboard(context).children).toMatchObject([{ skippedAllowanceCount: 0, skippedAllowanceCents: 0 }]);
  });

  it.each([
    [29, false],
    [30, true],
  ])('%i days after first run has isBackupDue %s', (dayCount, isBackupDue) => {
    clock.advanceDays(dayCount);

    expect(getDashboard(context).isBackupDue).toBe(isBackupDue);
  });

  it('suggests a backup until the parent confirms that the export was saved', async () => {
    clock.advanceDays(30);

    await exportBackup(context);
    expect(getDashboard(context).isBackupDue).toBe(true);

    confirmBackupSaved(context);
    expect(getDashboard(context).isBackupDue).toBe(false);
  });
});
