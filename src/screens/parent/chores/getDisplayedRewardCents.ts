import { countRemainingClaims, type Occurrence } from '@/domain/occurrences';

/** An occurrence with no spot left shows what was invoiced, which later reward edits do not change. */
export function getDisplayedRewardCents(occurrence: Occurrence): number {
  const invoice = occurrence.claims.find(({ state }) => state === 'invoiced' || state === 'approved');
  const invoicedCents = countRemainingClaims(occurrence) === 0 ? invoice?.invoicedAmountCents : null;
  return invoicedCents ?? occurrence.chore.rewardCents;
}
