import { runAccrual } from './accrual';
import type { EpochDay } from './calendar';
import { isAssigned, isScheduled } from './chores';
import { postEntry } from './ledger';
import { assertRule, type ClaimKey, getRow, type Model, type ModelChore, type ModelClaim } from './state';

function isOpen(chore: ModelChore, day: EpochDay): boolean {
  const isSkipped = chore.recurrence !== 'none' && chore.skippedDays.has(day);
  return !chore.archived && !isSkipped && isScheduled(chore, day);
}

/** Returns the claims that count against an occurrence. A one-time chore counts them whatever their date. */
function listActiveClaims(model: Model, { choreId, day }: ClaimKey): ModelClaim[] {
  const chore = getRow(model.chores, choreId);
  const countsEveryDay = chore.recurrence === 'none' && isOpen(chore, day);
  return model.claims.filter(
    (claim) => claim.choreId === choreId && claim.state !== 'cancelled' && (countsEveryDay || claim.day === day),
  );
}

export function claimChore(model: Model, id: string, key: ClaimKey): ModelClaim {
  const chore = getRow(model.chores, key.choreId);
  const child = getRow(model.children, key.childId);
  const activeClaims = listActiveClaims(model, key);
  assertRule(isOpen(chore, key.day), 'not_scheduled');
  assertRule(isAssigned(chore, child.id, key.day), 'not_assigned');
  assertRule(key.day >= model.today - 3 && key.day <= model.today + 7, 'outside_claim_window');
  assertRule(!activeClaims.some((claim) => claim.childId === child.id), 'already_claimed');
  assertRule(activeClaims.length < chore.maxClaims, 'claim_limit');

  const claim: ModelClaim = { ...key, id, state: 'claimed', invoicedAmountCents: 0 };
  model.claims.push(claim);
  return claim;
}

export function submitInvoice(model: Model, claimId: string): void {
  const claim = getRow(model.claims, claimId);
  assertRule(claim.state === 'claimed' || claim.state === 'rejected', 'invalid_transition');
  claim.state = 'invoiced';
  claim.invoicedAmountCents = getRow(model.chores, claim.choreId).rewardCents;
}

function payClaim(model: Model, claim: ModelClaim): void {
  const amountCents = BigInt(claim.invoicedAmountCents);
  postEntry(model, claim.childId, { type: 'chore_payment', amountCents, isVoidable: false });
  claim.state = 'approved';
}

export function approveInvoices(model: Model, claimIds: string[]): void {
  runAccrual(model);
  const claims = [...new Set(claimIds)].map((claimId) => getRow(model.claims, claimId));
  claims.forEach((claim) => assertRule(claim.state === 'invoiced', 'invalid_transition'));
  claims.forEach((claim) => payClaim(model, claim));
}

export function rejectInvoice(model: Model, claimId: string): void {
  const claim = getRow(model.claims, claimId);
  assertRule(claim.state === 'invoiced', 'invalid_transition');
  claim.state = 'rejected';
}

export function cancelClaim(model: Model, claimId: string, actor: 'child' | 'parent'): void {
  const claim = getRow(model.claims, claimId);
  assertRule(claim.state === 'claimed' || (claim.state === 'rejected' && actor === 'parent'), 'invalid_transition');
  claim.state = 'cancelled';
}

/** Returns the child's claim for the day or, without one, those that a one-time chore keeps from other days. */
export function listReusableClaims(model: Model, key: ClaimKey): ModelClaim[] {
  const childClaims = listActiveClaims(model, key).filter((claim) => claim.childId === key.childId);
  const sameDayClaim = childClaims.find((claim) => claim.day === key.day);
  return sameDayClaim ? [sameDayClaim] : childClaims;
}

export function markOccurrenceDone(model: Model, newClaimId: string, key: ClaimKey): void {
  runAccrual(model);
  const [existingClaim] = listReusableClaims(model, key);
  const claim = existingClaim ?? claimChore(model, newClaimId, key);
  assertRule(claim.state !== 'approved', 'invalid_transition');
  claim.invoicedAmountCents ||= getRow(model.chores, claim.choreId).rewardCents;
  payClaim(model, claim);
}
