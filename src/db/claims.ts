import type { ClaimDetails } from '@/domain/claims';
import type { OccurrenceClaim } from '@/domain/occurrences';
import type { Claim, DateRange } from '@/domain/types';
import type { Database } from '@/platform/types';

import { requireRow, type Table } from './sql';

export const claimsTable: Table<Claim> = {
  name: 'claims',
  columns: [
    'id',
    'choreId',
    'childId',
    'occurrenceDate',
    'state',
    'invoiceNote',
    'rejectReason',
    'invoicedAmountCents',
    'invoicedAt',
    'decidedAt',
    'transactionId',
  ],
};

const SELECT_CLAIM_DETAILS = `
  SELECT claims.*, chores.title AS choreTitle, chores.emoji AS choreEmoji,
    IIF(state IN ('invoiced', 'approved'), invoicedAmountCents, chores.rewardCents) AS amountCents
  FROM claims JOIN chores ON chores.id = claims.choreId`;

export function selectClaim(database: Database, claimId: string): ClaimDetails {
  const row = database.getFirstSync<ClaimDetails>(`${SELECT_CLAIM_DETAILS} WHERE claims.id = ?`, [claimId]);
  return requireRow(row, `claim ${claimId}`);
}

/** Returns the invoices that await a decision, oldest first. */
export function selectInvoicedClaims(database: Database): ClaimDetails[] {
  return database.getAllSync<ClaimDetails>(
    `${SELECT_CLAIM_DETAILS} WHERE state = 'invoiced' ORDER BY invoicedAt, claims.rowid`,
    [],
  );
}

export function selectRejectedClaims(database: Database): ClaimDetails[] {
  // Listing the children lets SQLite use claims_by_child instead of scanning every claim.
  return database.getAllSync<ClaimDetails>(
    `${SELECT_CLAIM_DETAILS} WHERE childId IN (SELECT id FROM children) AND state = 'rejected' ORDER BY decidedAt`,
    [],
  );
}

export function selectOpenClaims(database: Database, childId: string): ClaimDetails[] {
  return database.getAllSync<ClaimDetails>(
    `${SELECT_CLAIM_DETAILS} WHERE childId = ? AND state IN ('claimed', 'invoiced', 'rejected')
     ORDER BY occurrenceDate, claims.rowid`,
    [childId],
  );
}

/** Returns the most recently approved claims, newest first. */
export function selectApprovedClaims(database: Database, childId: string, limit: number): ClaimDetails[] {
  return database.getAllSync<ClaimDetails>(
    `${SELECT_CLAIM_DETAILS} WHERE childId = ? AND state = 'approved'
     ORDER BY decidedAt DESC, claims.rowid DESC LIMIT ?`,
    [childId, limit],
  );
}

/** Returns the claims that are not cancelled and either lie in the range or belong to a one-time chore in it. */
export function selectActiveClaims(database: Database, { fromDate, toDate }: DateRange): OccurrenceClaim[] {
  const selectActive = `
    SELECT id, choreId, childId, occurrenceDate, state, invoicedAmountCents FROM claims WHERE state <> 'cancelled'`;
  return database.getAllSync<OccurrenceClaim>(
    `${selectActive} AND occurrenceDate BETWEEN ? AND ?
     UNION
     ${selectActive} AND choreId IN (SELECT id FROM chores WHERE recurrence = 'none' AND startDate BETWEEN ? AND ?)`,
    [fromDate, toDate, fromDate, toDate],
  );
}
