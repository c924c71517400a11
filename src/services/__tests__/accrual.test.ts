import { selectFamilyTables } from '@/db/familyTables';
import {
  addChild,
  addTransaction,
  buildMondayAllowance,
  createTestFamily,
  listLedgerRows,
  openAppOn,
} from '@test/builders';
import { createTestPlatform } from '@test/fakes/platform';

import { runAccrual } from '../accrual';
import { getChild, updateChild } from '../children';
import { createServiceContext, getToday } from '../context';
import { getDashboard } from '../dashboard';
import { getFamily } from '../family';
import { getLedgerEntry } from '../ledger';

describe('runAccrual', () => {
  it('does nothing before first run', () => {
    expect(() => runAccrual(createServiceContext(createTestPlatform()))).not.toThrow();
  });

  it('pays three missed Mondays on their own dates', async () => {
    const { context, clock } = await createTestFamily();
    const childId = addChild(context, buildMondayAllowance(300));

    openAppOn({ context, clock }, '2027-01-25');

    expect(listLedgerRows(context, childId)).toEqual([
      ['2027-01-11', 'allowance', 300],
      ['2027-01-18', 'allowance', 300],
      ['2027-01-25', 'allowance', 300],
    ]);
  });

  it.each([1, 168])('reaches 143.62 on 21 June when opened every %i days', async (intervalDays) => {
    const { context, clock } = await createTestFamily();
    const childId = addChild(context, {
      startingBalanceCents: 2000,
      annualRateBasisPoints: 1000,
      ...buildMondayAllowance(500),
    });

    while (getToday(context) < '2027-06-21') {
      clock.advanceDays(intervalDays);
      runAccrual(context);
    }

    expect(getChild(context, childId).balanceCents).toBe(14_362);
  });

  it.each([
    ['2027-03-14', '2027-03-15'],
    ['2027-11-07', '2027-11-08'],
    ['2027-04-03', '2027-04-04'],
    ['2027-09-04', '2027-09-05'],
    ['2027-09-05', '2027-09-06'],
  ])('posts once, after midnight, for %s at a daylight saving change', async (date, nextDate) => {
    const { context, clock } = await createTestFamily({ now: new Date(`${date}T00:10:00`) });
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });

    openAppOn({ context, clock }, date, '23:30');
    expect(getChild(context, childId).balanceCents).toBe(100_000);

    openAppOn({ context, clock }, nextDate, '00:05');
    expect(listLedgerRows(context, childId).slice(1)).toEqual([[date, 'interest', 100]]);
  });

  it('stops at the maximum balance and still advances the dates', async () => {
    const { context, clock } = await createTestFamily();
    const childId = addChild(context, {
      startingBalanceCents: 9_999_999_990,
      annualRateBasisPoints: 10_000,
      ...buildMondayAllowance(500),
    });

    openAppOn({ context, clock }, '2027-01-12');

    expect(listLedgerRows(context, childId).slice(1)).toEqual([['2027-01-04', 'interest', 9]]);
    expect(getChild(context, childId).lastAllowanceDate).toBe('2027-01-12');
    expect(getFamily(context).lastAccrualDate).toBe('2027-01-11');
  });
});

describe('accrual before a write', () => {
  it('posts interest ahead of a deposit made just after midnight', async () => {
    const { context, clock } = await createTestFamily({ now: new Date('2027-01-04T23:58:00') });
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
    clock.setNow(new Date('2027-01-05T00:02:00'));

    addTransaction(context, childId, 50_000);

    expect(listLedgerRows(context, childId).slice(1)).toEqual([
      ['2027-01-04', 'interest', 100],
      ['2027-01-05', 'deposit', 50_000],
    ]);
  });

  it('applies a new rate from the day of the change', async () => {
    const { context, clock } = await createTestFamily();
    const childId = addChild(context, { startingBalanceCents: 50_000, annualRateBasisPoints: 500 });
    clock.advanceDays(14);

    updateChild(context, childId, { annualRateBasisPoints: 2000 });
    expect(getChild(context, childId).balanceCents).toBe(50_095);

    openAppOn({ context, clock }, '2027-01-19');
    expect(listLedgerRows(context, childId).at(-1)).toEqual(['2027-01-18', 'interest', 28]);
  });

  it('does not pay a changed allowance day retroactively', async () => {
    const { context, clock } = await createTestFamily();
    const childId = addChild(context, buildMondayAllowance(300));
    clock.setNow(new Date('2027-01-14T12:00:00'));

    updateChild(context, childId, { allowanceDay: 3 });
    openAppOn({ context, clock }, '2027-01-20');

    expect(listLedgerRows(context, childId)).toEqual([
      ['2027-01-11', 'allowance', 300],
      ['2027-01-20', 'allowance', 300],
    ]);
  });

  it('gives a new child no interest for earlier unprocessed days', async () => {
    const { context, clock } = await createTestFamily();
    clock.advanceDays(30);
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });

    runAccrual(context);

    expect(getChild(context, childId).balanceCents).toBe(100_000);
  });
});

describe('a clock that moves backward', () => {
  async function createFamilyOpenedOnJanuary12() {
    const { context, clock } = await createTestFamily();
    const childId = addChild(context, {
      startingBalanceCents: 100_000,
      annualRateBasisPoints: 3650,
      ...buildMondayAllowance(300),
    });
    openAppOn({ context, clock }, '2027-01-12');
    return { context, clock, childId, tables: selectFamilyTables(context.database) };
  }

  it('neither reverses nor repeats a posting', async () => {
    const { context, clock, tables } = await createFamilyOpenedOnJanuary12();

    for (const date of ['2027-01-11', '2026-06-01', '2027-01-11', '2027-01-12']) {
      openAppOn({ context, clock }, date);
      expect(selectFamilyTables(context.database)).toEqual(tables);
    }
  });

  it.each([
    ['2027-01-11', null],
    ['2027-01-10', null],
    ['2027-01-09', '2027-01-12'],
  ])('to %s gives the warning date %s', async (date, expectedDate) => {
    const { context, clock } = await createFamilyOpenedOnJanuary12();

    openAppOn({ context, clock }, date);

    expect(getDashboard(context).clockWarningDate).toBe(expectedDate);
  });

  it('dates a deposit today and keeps the snapshots', async () => {
    const { context, clock, childId, tables } = await createFamilyOpenedOnJanuary12();
    openAppOn({ context, clock }, '2027-01-06');

    const depositId = addTransaction(context, childId, 400);

    expect(getLedgerEntry(context, depositId).occurredOn).toBe('2027-01-06');
    expect(selectFamilyTables(context.database).snapshots).toEqual(tables.snapshots);
  });

  it('keeps lastAllowanceDate when the schedule changes', async () => {
    const { context, clock, childId } = await createFamilyOpenedOnJanuary12();
    openAppOn({ context, clock }, '2027-01-05');

    updateChild(context, childId, { allowanceDay: 3 });

    expect(getChild(context, childId).lastAllowanceDate).toBe('2027-01-12');
  });
});
