import { requireRow, selectAllRows } from '@/db/sql';
import { selectChildTransactions, transactionsTable } from '@/db/transactions';
import type { AccrualInput } from '@/domain/accrual';
import type { NewChild } from '@/domain/schemas/child';
import type { ChoreInput } from '@/domain/schemas/chore';
import type { LocalDate } from '@/domain/types';
import { runAccrual } from '@/services/accrual';
import { createChild } from '@/services/children';
import { createChore } from '@/services/chores';
import { claimChore, submitInvoice } from '@/services/claims';
import { createServiceContext, getToday, type ServiceContext } from '@/services/context';
import { createFamily } from '@/services/family';
import { recordManualTransaction } from '@/services/ledger';

import type { FakeClock } from './fakes/clock';
import { createTestPlatform, type TestPlatformOptions } from './fakes/platform';

export const TEST_PIN = '2580';
export const TEST_FAMILY = { name: 'The Riveras', currencySymbol: '$', weekStart: 0 };

/** Completes first run through the real services. The clock starts at noon on Monday 4 January 2027. */
export async function createTestFamily(options?: TestPlatformOptions) {
  const platform = createTestPlatform(options);
  const context = createServiceContext(platform);
  await createFamily(context, TEST_FAMILY, TEST_PIN);
  return { platform, context, clock: platform.clock };
}

/** Adds Mia, with no balance, interest or allowance unless overridden. Returns the child's id. */
export function addChild(context: ServiceContext, overrides: Partial<NewChild> = {}) {
  return createChild(context, {
    name: 'Mia',
    avatar: '🦊',
    color: '#E8458B',
    annualRateBasisPoints: 0,
    allowanceFreq: 'none',
    allowanceAmountCents: 0,
    allowanceDay: 1,
    startingBalanceCents: 0,
    ...overrides,
  });
}

/** Adds a 2.50 chore for today that any child can claim once, unless overridden. Returns the chore's id. */
export function addChore(context: ServiceContext, overrides: Partial<ChoreInput> = {}) {
  return createChore(context, {
    title: 'Walk the dog',
    description: '',
    emoji: '🐕',
    rewardCents: 250,
    assignmentMode: 'all',
    assignees: [],
    startDate: getToday(context),
    recurrence: 'none',
    weekdays: [],
    maxClaims: 1,
    ...overrides,
  });
}

/** Adds a chore and claims today's occurrence. */
export function addClaim(context: ServiceContext, childId: string, choreOverrides?: Partial<ChoreInput>) {
  const choreId = addChore(context, choreOverrides);
  const claimId = claimChore(context, childId, { choreId, occurrenceDate: getToday(context) });
  return { choreId, claimId };
}

/** Adds a chore, claims today's occurrence and sends its invoice. */
export function addInvoice(context: ServiceContext, childId: string, choreOverrides?: Partial<ChoreInput>) {
  const { choreId, claimId } = addClaim(context, childId, choreOverrides);
  submitInvoice(context, claimId, '');
  return { choreId, claimId };
}

/** Records a deposit, or a withdrawal when `amountCents` is negative. Returns the transaction's id. */
export function addTransaction(context: ServiceContext, childId: string, amountCents: number, note = '') {
  const type = amountCents < 0 ? 'withdrawal' : 'deposit';
  recordManualTransaction(context, childId, { type, amountCents: Math.abs(amountCents), note });
  return requireRow(selectAllRows(context.database, transactionsTable).at(-1), 'transaction').id;
}

/** Moves the clock to a local date and time, then runs accrual as a launch does. */
export function openAppOn(family: { context: ServiceContext; clock: FakeClock }, date: LocalDate, time = '12:00') {
  family.clock.setNow(new Date(`${date}T${time}:00`));
  runAccrual(family.context);
}

/** Returns the child's transactions as `[occurredOn, type, amountCents]`, oldest first. */
export function listLedgerRows(context: ServiceContext, childId: string) {
  return selectChildTransactions(context.database, childId).map(
    ({ occurredOn, type, amountCents }) => [occurredOn, type, amountCents] as const,
  );
}

/** Describes a child created on Monday 4 January 2027, with no balance, interest or allowance unless overridden. */
export function buildAccrualInput(overrides: Partial<AccrualInput> = {}): AccrualInput {
  return {
    balanceCents: 0,
    interestRemainderMicro: 0,
    annualRateBasisPoints: 0,
    allowanceFreq: 'none',
    allowanceAmountCents: 0,
    allowanceDay: 1,
    lastAllowanceDate: '2027-01-04',
    lastAccrualDate: '2027-01-03',
    today: '2027-01-04',
    ...overrides,
  };
}

export function buildMondayAllowance(allowanceAmountCents: number) {
  return { allowanceFreq: 'weekly', allowanceDay: 1, allowanceAmountCents } as const;
}
