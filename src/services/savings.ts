import { selectChildSummary } from '@/db/children';
import { selectRecentSnapshots } from '@/db/snapshots';
import { sumAllInterest, sumInterestInRange } from '@/db/transactionTotals';
import { addLocalDays, getMonthRange, toYearMonth } from '@/domain/dates';
import { estimateNextCent, type NextCentEstimate } from '@/domain/forecast';
import type { ChildSummary } from '@/domain/types';

import { getAccrualInput } from './accrual';
import { getToday, type ServiceContext } from './context';

const HISTORY_SNAPSHOT_COUNT = 29;

export interface SavingsOverview {
  child: ChildSummary;
  /** Up to 30 daily balances, oldest first, ending with the current one. */
  balanceHistoryCents: number[];
  /** Present when today's interest is 0.00 although the balance is earning. */
  nextCent: NextCentEstimate | null;
}

export interface InterestTotals {
  allTimeCents: number;
  thisMonthCents: number;
}

export function getSavingsOverview(context: ServiceContext, childId: string): SavingsOverview {
  const child = selectChildSummary(context.database, childId, addLocalDays(getToday(context), -1));
  const snapshots = selectRecentSnapshots(context.database, childId, HISTORY_SNAPSHOT_COUNT);
  return {
    child,
    balanceHistoryCents: [...snapshots.map((snapshot) => snapshot.balanceCents), child.balanceCents],
    nextCent: child.todayInterestCents === 0 ? estimateNextCent(getAccrualInput(context, child)) : null,
  };
}

export function getInterestTotals(context: ServiceContext, childId: string): InterestTotals {
  const thisMonth = getMonthRange(toYearMonth(getToday(context)));
  return {
    allTimeCents: sumAllInterest(context.database, childId),
    thisMonthCents: sumInterestInRange(context.database, childId, thisMonth)?.amountCents ?? 0,
  };
}
