import { addLocalDays } from './dates';
import { DomainError, type ErrorCode } from './errors';
import { countRemainingClaims, type Occurrence } from './occurrences';
import type { Claim, ClaimState, DateRange, LocalDate } from './types';

const MAX_OVERDUE_DAYS = 3;
const MAX_ADVANCE_DAYS = 7;

export type Actor = 'child' | 'parent';

/** For each state, the states that can follow it and who may make that change. */
const CLAIM_TRANSITIONS: Record<ClaimState, Partial<Record<ClaimState, Actor[]>>> = {
  claimed: { invoiced: ['child', 'parent'], cancelled: ['child', 'parent'] },
  invoiced: { approved: ['parent'], rejected: ['parent'] },
  rejected: { invoiced: ['child', 'parent'], cancelled: ['parent'] },
  approved: {},
  cancelled: {},
};

/** A claim with the fields of its chore that lists show. */
export interface ClaimDetails extends Claim {
  choreTitle: string;
  choreEmoji: string;
  /** The invoiced amount while invoiced or approved; otherwise the current reward, which the next invoice asks for. */
  amountCents: number;
}

export function canTransitionClaim(fromState: ClaimState, toState: ClaimState, actor: Actor): boolean {
  return CLAIM_TRANSITIONS[fromState][toState]?.includes(actor) ?? false;
}

export function assertClaimTransition(fromState: ClaimState, toState: ClaimState, actor: Actor): void {
  if (!canTransitionClaim(fromState, toState, actor)) {
    throw new DomainError('invalid_transition', `actor ${actor} cannot change claim state ${fromState} to ${toState}`);
  }
}

export function getClaimWindow(today: LocalDate): DateRange {
  return { fromDate: addLocalDays(today, -MAX_OVERDUE_DAYS), toDate: addLocalDays(today, MAX_ADVANCE_DAYS) };
}

/** Returns the reason that `childId` cannot claim `occurrence`, or `null` if the claim is allowed. */
export function findClaimRefusal(occurrence: Occurrence, childId: string, claimWindow: DateRange): ErrorCode | null {
  if (occurrence.status !== 'scheduled') {
    return 'not_scheduled';
  }
  if (occurrence.assignees !== 'all' && !occurrence.assignees.includes(childId)) {
    return 'not_assigned';
  }
  if (occurrence.date < claimWindow.fromDate || occurrence.date > claimWindow.toDate) {
    return 'outside_claim_window';
  }
  if (occurrence.claims.some((claim) => claim.childId === childId)) {
    return 'already_claimed';
  }
  return countRemainingClaims(occurrence) === 0 ? 'claim_limit' : null;
}
