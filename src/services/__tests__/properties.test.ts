import * as fc from 'fast-check';

import { selectFamilyTables } from '@/db/familyTables';
import { addCalendarMonths } from '@/domain/dates';
import { estimateNextCent } from '@/domain/forecast';
import { estimateGoalDate } from '@/domain/goals';
import type { NewChild } from '@/domain/schemas/child';
import { addChild, addTransaction, createTestFamily, listLedgerRows } from '@test/builders';

import { getAccrualInput, runAccrual } from '../accrual';
import { getChild } from '../children';
import { getToday } from '../context';
import { voidTransaction } from '../ledger';
import { getInterestTotals } from '../savings';
import { getStatement } from '../statements';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 30 };

const allowanceAmountArbitrary = fc.integer({ min: 1, max: 2000 });
const allowanceArbitrary = fc.oneof(
  fc.constant({ allowanceFreq: 'none' as const }),
  fc.record({
    allowanceFreq: fc.constant('weekly' as const),
    allowanceDay: fc.nat(6),
    allowanceAmountCents: allowanceAmountArbitrary,
  }),
  fc.record({
    allowanceFreq: fc.constant('monthly' as const),
    allowanceDay: fc.integer({ min: 1, max: 28 }),
    allowanceAmountCents: allowanceAmountArbitrary,
  }),
);
/** Each precedes a daylight saving change in the United States or Chile, a new year or a leap day. */
const startDateArbitrary = fc.constantFrom(
  '2027-03-10',
  '2027-03-31',
  '2027-09-01',
  '2027-11-03',
  '2027-12-28',
  '2028-02-25',
);

function createScenarioArbitrary(maxBalanceCents: number) {
  return fc.record({
    startDate: startDateArbitrary,
    allowance: allowanceArbitrary,
    startingBalanceCents: fc.integer({ min: 300, max: maxBalanceCents }),
    annualRateBasisPoints: fc.oneof(fc.integer({ min: 200, max: 1000 }), fc.integer({ min: 200, max: 10_000 })),
  });
}

type Scenario = Partial<NewChild> & { startDate: string; allowance: Partial<NewChild> };

async function startScenario({ startDate, allowance, ...account }: Scenario) {
  const { context, clock, platform } = await createTestFamily({ now: new Date(`${startDate}T12:00:00`) });
  const childId = addChild(context, { ...account, ...allowance });

  /** Opens the app `dayCount` days later, and returns the child. */
  function openAppAfter(dayCount: number) {
    clock.advanceDays(dayCount);
    runAccrual(context);
    return getChild(context, childId);
  }

  return { context, platform, childId, openAppAfter };
}

async function getLedgerAfterGaps(scenario: Scenario, gapsDays: number[]) {
  const { context, childId, openAppAfter } = await startScenario(scenario);
  gapsDays.forEach((gapDays) => openAppAfter(gapDays));
  const { family, children, snapshots } = selectFamilyTables(context.database);
  return { family, children, snapshots, rows: listLedgerRows(context, childId) };
}

it('writes the same ledger however often the app is opened', async () => {
  // At most 168 days, which hold 24 weekly payments.
  const gapsArbitrary = fc.array(fc.nat(14), { minLength: 2, maxLength: 12 });

  const property = fc.asyncProperty(
    createScenarioArbitrary(9_999_999_999),
    gapsArbitrary,
    async (scenario, gapsDays) => {
      const totalDays = gapsDays.reduce((total, gapDays) => total + gapDays);

      expect(await getLedgerAfterGaps(scenario, gapsDays)).toEqual(await getLedgerAfterGaps(scenario, [totalDays]));
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('writes nothing in a second pass on the same day', async () => {
  const property = fc.asyncProperty(createScenarioArbitrary(100_000), fc.nat(400), async (scenario, gapDays) => {
    const { platform, openAppAfter } = await startScenario(scenario);
    openAppAfter(gapDays);
    const statements: string[] = [];
    platform.database.setStatementHook((source) => statements.push(source));

    openAppAfter(0);

    expect(statements.filter((source) => /INSERT|UPDATE|DELETE/.test(source))).toEqual([]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('estimates the date on which daily launches reach a goal, also with the clock behind', async () => {
  const property = fc.asyncProperty(
    createScenarioArbitrary(100_000),
    fc.nat(5),
    fc.integer({ min: 1, max: 45 }),
    async (scenario, behindDays, dayCount) => {
      const { context, openAppAfter } = await startScenario(scenario);
      openAppAfter(3);
      const input = getAccrualInput(context, openAppAfter(-behindDays));
      const days = [{ balanceCents: input.balanceCents, date: input.today }];
      while (days.length <= dayCount) {
        days.push({ balanceCents: openAppAfter(1).balanceCents, date: getToday(context) });
      }
      const targetCents = Math.max(...days.map((day) => day.balanceCents));

      expect(estimateGoalDate({ ...input, targetCents })).toBe(
        days.find((day) => day.balanceCents === targetCents)?.date,
      );
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('estimates the day on which daily launches post the next cent, also with the clock behind', async () => {
  const property = fc.asyncProperty(createScenarioArbitrary(1500), fc.nat(5), async (scenario, behindDays) => {
    const { context, childId, openAppAfter } = await startScenario(scenario);
    openAppAfter(3);
    const estimate = estimateNextCent(getAccrualInput(context, openAppAfter(-behindDays)));
    const { allTimeCents } = getInterestTotals(context, childId);

    let dayCount = 0;
    while (dayCount < 100 && getInterestTotals(context, childId).allTimeCents === allTimeCents) {
      openAppAfter(1);
      dayCount += 1;
    }

    expect(estimate?.dayCount).toBe(dayCount);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('opens each statement at the previous closing balance and closes the last at the balance', async () => {
  // Ten of the largest withdrawals fit in the smallest starting balance.
  const amountArbitrary = fc.oneof(fc.integer({ min: -30, max: -1 }), fc.integer({ min: 1, max: 5000 }));
  const stepArbitrary = fc.record({
    gapDays: fc.integer({ min: -20, max: 40 }),
    amountCents: amountArbitrary,
    isVoided: fc.boolean(),
  });

  const property = fc.asyncProperty(
    createScenarioArbitrary(100_000),
    fc.array(stepArbitrary, { maxLength: 10 }),
    async (scenario, steps) => {
      const { context, childId, openAppAfter } = await startScenario(scenario);
      for (const { gapDays, amountCents, isVoided } of steps) {
        const transactionId = addTransaction(context, childId, amountCents);
        openAppAfter(gapDays);
        if (isVoided) {
          voidTransaction(context, transactionId);
        }
      }

      const { firstMonth, lastMonth } = getStatement(context, childId, '2027-01');
      let balanceCents = 0;
      for (let month = firstMonth; month <= lastMonth; month = addCalendarMonths(month, 1)) {
        const statement = getStatement(context, childId, month);
        expect(statement.openingBalanceCents).toBe(balanceCents);
        balanceCents = statement.closingBalanceCents;
      }
      expect(balanceCents).toBe(getChild(context, childId).balanceCents);
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});
