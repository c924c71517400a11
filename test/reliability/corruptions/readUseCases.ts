import { en } from '@/i18n/locales/en';
import { getChild, listChildren } from '@/services/children';
import { getChore, listChores, listUnassignedChores } from '@/services/chores';
import { getClaim, listChildClaims, listRejectedClaims } from '@/services/claims';
import { getToday, type ServiceContext } from '@/services/context';
import { getDashboard } from '@/services/dashboard';
import { findFamily, getFamily } from '@/services/family';
import { getGoal, listGoalProgress, listRecentPurchases } from '@/services/goals';
import { getLedgerEntry, getLedgerPage, listInterestDays } from '@/services/ledger';
import {
  getCalendarMarkers,
  getOccurrence,
  listClaimableOccurrences,
  listDayOccurrences,
} from '@/services/occurrences';
import { getReviewQueue } from '@/services/review';
import { getInterestTotals, getSavingsOverview } from '@/services/savings';
import { getStatement, shareLedgerCsv } from '@/services/statements';

/** Reads `requestedMonth`, or the newest month when it is `null`, and every older one. */
function readLedgerMonths(context: ServiceContext, childId: string, requestedMonth: string | null): unknown[] {
  const { month, items, olderMonth } = getLedgerPage(context, childId, requestedMonth);
  return [
    items.map((item) => (item.kind === 'transaction' ? getLedgerEntry(context, item.entry.id) : item)),
    listInterestDays(context, childId, month),
    getStatement(context, childId, month),
    ...(olderMonth === null ? [] : readLedgerMonths(context, childId, olderMonth)),
  ];
}

function readChild(context: ServiceContext, childId: string): unknown[] {
  return [
    getChild(context, childId),
    getSavingsOverview(context, childId),
    getInterestTotals(context, childId),
    listClaimableOccurrences(context, childId),
    listChildClaims(context, childId).map((claim) => getClaim(context, claim.id)),
    listGoalProgress(context, childId).map((progress) => [progress, getGoal(context, progress.goal.id)]),
    listRecentPurchases(context, childId),
    readLedgerMonths(context, childId, null),
  ];
}

/** Calls every use case that only reads the database, for every child and chore, and returns the results. */
export async function runReadUseCases(context: ServiceContext): Promise<unknown[]> {
  const today = getToday(context);
  const children = listChildren(context);
  for (const child of children) {
    await shareLedgerCsv(context, child.id, en.ledger);
  }
  return [
    findFamily(context),
    getFamily(context),
    getDashboard(context),
    getReviewQueue(context),
    listRejectedClaims(context),
    listUnassignedChores(context),
    listDayOccurrences(context, today),
    getCalendarMarkers(context, today.slice(0, 7)),
    children.map((child) => readChild(context, child.id)),
    listChores(context).map(({ id, startDate }) => [
      getChore(context, id),
      getOccurrence(context, { choreId: id, occurrenceDate: startDate }),
    ]),
  ];
}
