import { claimsTable, selectClaim } from '@/db/claims';
import { insertRows, updateRowById } from '@/db/sql';
import { assertClaimTransition, findClaimRefusal, getClaimWindow } from '@/domain/claims';
import { groupByKey } from '@/domain/collections';
import { DomainError } from '@/domain/errors';
import type { Occurrence } from '@/domain/occurrences';
import type { Claim } from '@/domain/types';

import { getChild } from './children';
import { getTimestamp, getToday, type ServiceContext } from './context';
import { postTransactions } from './posting';

// Steps that several claim use cases share. The caller opens the database transaction.

/** Enforces the claim limits, and returns the new claim's id. */
export function insertClaim(context: ServiceContext, childId: string, occurrence: Occurrence): string {
  const { chore, date } = occurrence;
  const child = getChild(context, childId);
  const refusal = findClaimRefusal(occurrence, child.id, getClaimWindow(getToday(context)));
  if (refusal) {
    throw new DomainError(refusal, `child ${childId} cannot claim chore ${chore.id} on ${date}: ${refusal}`);
  }

  const claim: Claim = {
    id: context.crypto.createId(),
    choreId: chore.id,
    childId,
    occurrenceDate: date,
    state: 'claimed',
    invoiceNote: '',
    rejectReason: '',
    invoicedAmountCents: null,
    invoicedAt: null,
    decidedAt: null,
    transactionId: null,
  };
  insertRows(context.database, claimsTable, [claim]);
  return claim.id;
}

export function markClaimInvoiced(
  context: ServiceContext,
  claimId: string,
  invoice: { invoicedAmountCents: number; invoiceNote: string },
): void {
  updateRowById(context.database, claimsTable, claimId, {
    ...invoice,
    state: 'invoiced',
    invoicedAt: getTimestamp(context),
    rejectReason: '',
    decidedAt: null,
  });
}

/** Each payment keeps the chore's current title as its note, so renaming the chore does not rewrite the ledger. */
export function payInvoices(context: ServiceContext, claimIds: string[]): void {
  const claims = [...new Set(claimIds)].map((claimId) => selectClaim(context.database, claimId));
  claims.forEach((claim) => assertClaimTransition(claim.state, 'approved', 'parent'));

  const decidedAt = getTimestamp(context);
  for (const [childId, childClaims] of groupByKey(claims, (claim) => claim.childId)) {
    const payments = childClaims.map((claim) => ({
      id: context.crypto.createId(),
      type: 'chore_payment' as const,
      amountCents: claim.amountCents,
      note: claim.choreTitle,
      claimId: claim.id,
    }));
    postTransactions(context, childId, payments);
    for (const { id, claimId } of payments) {
      updateRowById(context.database, claimsTable, claimId, { state: 'approved', transactionId: id, decidedAt });
    }
  }
}
