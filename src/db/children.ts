import type { Child, ChildSummary, LocalDate } from '@/domain/types';
import type { Database } from '@/platform/types';

import { requireRow, type Table } from './sql';

export const childrenTable: Table<Child> = {
  name: 'children',
  columns: [
    'id',
    'name',
    'avatar',
    'color',
    'annualRateBasisPoints',
    'allowanceFreq',
    'allowanceAmountCents',
    'allowanceDay',
    'lastAllowanceDate',
    'skippedAllowanceCount',
    'skippedAllowanceCents',
    'balanceCents',
    'interestRemainderMicro',
    'lastSeenSequence',
    'createdAt',
  ],
};

const SELECT_CHILD_SUMMARIES = `
  SELECT children.*,
    (SELECT COUNT(*) FROM claims WHERE childId = children.id AND state = 'invoiced') AS pendingInvoiceCount,
    (SELECT COALESCE(SUM(amountCents), 0) FROM transactions
      WHERE childId = children.id AND occurredOn = ? AND type = 'interest') AS todayInterestCents
  FROM children`;

export function selectChildSummaries(database: Database, interestDate: LocalDate): ChildSummary[] {
  return database.getAllSync<ChildSummary>(`${SELECT_CHILD_SUMMARIES} ORDER BY rowid`, [interestDate]);
}

export function selectChildSummary(database: Database, childId: string, interestDate: LocalDate): ChildSummary {
  const row = database.getFirstSync<ChildSummary>(`${SELECT_CHILD_SUMMARIES} WHERE id = ?`, [interestDate, childId]);
  return requireRow(row, `child ${childId}`);
}

export function recomputeBalance(database: Database, childId: string): void {
  database.runSync(
    `UPDATE children
     SET balanceCents = (SELECT COALESCE(SUM(amountCents), 0) FROM transactions WHERE childId = children.id)
     WHERE id = ?`,
    [childId],
  );
}

/** Foreign keys cascade the delete to the child's transactions, claims, snapshots and goals. */
export function deleteChildRow(database: Database, childId: string): void {
  database.runSync('DELETE FROM children WHERE id = ?', [childId]);
}
