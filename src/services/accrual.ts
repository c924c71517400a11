import { childrenTable } from '@/db/children';
import { familyTable, selectFamily, selectOptionalFamily } from '@/db/family';
import { snapshotsTable } from '@/db/snapshots';
import { insertRows, runTransaction, selectAllRows, updateRowById } from '@/db/sql';
import { type AccrualInput, calculateAccrual, isClockBehind } from '@/domain/accrual';
import { addLocalDays, getLaterDate } from '@/domain/dates';
import type { Child, Family, LocalDate } from '@/domain/types';

import { getToday, type ServiceContext } from './context';
import { postTransactions } from './posting';

function accrueChild(context: ServiceContext, child: Child, lastAccrualDate: LocalDate, today: LocalDate): void {
  const accrual = calculateAccrual({ ...child, lastAccrualDate, today });
  const snapshots = accrual.closingBalances.map(({ date, balanceCents }) => ({
    childId: child.id,
    date,
    balanceCents,
  }));

  postTransactions(context, child.id, accrual.postings);
  insertRows(context.database, snapshotsTable, snapshots);
  updateRowById(context.database, childrenTable, child.id, {
    interestRemainderMicro: accrual.interestRemainderMicro,
    lastAllowanceDate: getLaterDate(child.lastAllowanceDate, today),
    skippedAllowanceCount: child.skippedAllowanceCount + accrual.skippedAllowanceCount,
    skippedAllowanceCents: child.skippedAllowanceCents + accrual.skippedAllowanceCount * child.allowanceAmountCents,
  });
}

function accrueFamily(context: ServiceContext, { id, lastAccrualDate }: Family): void {
  const today = getToday(context);
  if (isClockBehind(lastAccrualDate, today)) {
    return;
  }

  const yesterday = addLocalDays(today, -1);
  const isInterestPending = lastAccrualDate < yesterday;
  for (const child of selectAllRows(context.database, childrenTable)) {
    if (isInterestPending || child.lastAllowanceDate < today) {
      accrueChild(context, child, lastAccrualDate, today);
    }
  }
  if (isInterestPending) {
    updateRowById(context.database, familyTable, id, { lastAccrualDate: yesterday });
  }
}

/** Posts the interest and allowance that are due. A second run on the same day writes nothing. */
export function runAccrual(context: ServiceContext): void {
  runTransaction(context.database, () => {
    const family = selectOptionalFamily(context.database);
    if (family) {
      accrueFamily(context, family);
    }
  });
}

/**
 * Brings accrual up to date and runs `task` in the same transaction. Every write to money, a rate, an allowance or the
 * list of children uses it, so that past days are settled on the values they had.
 */
export function runLedgerTransaction<Result>(context: ServiceContext, task: () => Result): Result {
  return runTransaction(context.database, () => {
    accrueFamily(context, selectFamily(context.database));
    return task();
  });
}

export function getAccrualInput(context: ServiceContext, child: Child): AccrualInput {
  return { ...child, lastAccrualDate: selectFamily(context.database).lastAccrualDate, today: getToday(context) };
}
