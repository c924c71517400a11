import { getOccurrenceAssignees } from './assignment';
import { groupByKey } from './collections';
import { listCalendarDays, listScheduledDays } from './recurrence';
import type { Chore, Claim, DateRange, LocalDate, OccurrenceKey } from './types';

export type OccurrenceClaim = Pick<
  Claim,
  'id' | 'choreId' | 'childId' | 'occurrenceDate' | 'state' | 'invoicedAmountCents'
>;

/** One day of a chore. */
export interface Occurrence {
  chore: Chore;
  date: LocalDate;
  /** `removed` is a day that still has claims after the chore was archived or rescheduled. */
  status: 'scheduled' | 'skipped' | 'removed';
  assignees: string[] | 'all';
  /** The claims that count against `maxClaims`. */
  claims: OccurrenceClaim[];
}

interface OccurrenceSources {
  chores: Chore[];
  /** Every claim that is not cancelled and either lies in the range or belongs to a one-time chore in the range. */
  activeClaims: OccurrenceClaim[];
  skippedOccurrences: OccurrenceKey[];
}

/** Returns the occurrences in `range`, grouped in the order of `chores`. */
export function listOccurrences(sources: OccurrenceSources, range: DateRange): Occurrence[] {
  const days = listCalendarDays(range);
  const claimsByChore = groupByKey(sources.activeClaims, (claim) => claim.choreId);
  const skipsByChore = groupByKey(sources.skippedOccurrences, (skip) => skip.choreId);

  return sources.chores.flatMap((chore) => {
    const isRepeating = chore.recurrence !== 'none';
    const choreClaims = claimsByChore.get(chore.id) ?? [];
    const claimsByDate = groupByKey(choreClaims, (claim) => claim.occurrenceDate);
    const skippedDates = (skipsByChore.get(chore.id) ?? []).map((skip) => skip.occurrenceDate);
    const scheduledDays = chore.archived ? [] : listScheduledDays(chore, days);

    const occurrences = scheduledDays.map(({ date, occurrenceIndex }): Occurrence => ({
      chore,
      date,
      status: isRepeating && skippedDates.includes(date) ? 'skipped' : 'scheduled',
      assignees: getOccurrenceAssignees(chore, occurrenceIndex),
      // A one-time chore counts its claims whatever their date, so moving it cannot pay twice.
      claims: isRepeating ? (claimsByDate.get(date) ?? []) : choreClaims,
    }));

    for (const [date, claims] of claimsByDate) {
      const isInRange = date >= range.fromDate && date <= range.toDate;
      if (isInRange && !scheduledDays.some((day) => day.date === date)) {
        occurrences.push({ chore, date, status: 'removed', assignees: [], claims });
      }
    }
    return occurrences;
  });
}

export function countRemainingClaims({ chore, claims }: Occurrence): number {
  return Math.max(chore.maxClaims - claims.length, 0);
}

/** Prefers the claim dated `date`. A one-time chore that moved or used to repeat also has other dates' claims. */
export function findChildClaim({ claims, date }: Occurrence, childId: string): OccurrenceClaim | undefined {
  const childClaims = claims.filter((claim) => claim.childId === childId);
  return childClaims.find((claim) => claim.occurrenceDate === date) ?? childClaims[0];
}

/** Returns the reward or, once `maxClaims` is reached, any invoiced amount, which reward edits do not change. */
export function getOccurrenceRewardCents(occurrence: Occurrence): number {
  const { chore, claims } = occurrence;
  if (countRemainingClaims(occurrence) > 0) {
    return chore.rewardCents;
  }
  const invoicedClaim = claims.find(({ state }) => state === 'invoiced' || state === 'approved');
  return invoicedClaim?.invoicedAmountCents ?? chore.rewardCents;
}
