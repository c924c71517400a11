import type { Database } from '@/platform/types';

/** Each query selects the rows that violate one invariant. */
const AUDIT_QUERIES = {
  'a balance is the sum of its ledger': `
    SELECT 1 FROM children
    WHERE balanceCents <> (SELECT COALESCE(SUM(amountCents), 0) FROM transactions WHERE childId = children.id)`,
  'a ledger has no gap': `
    SELECT 1 FROM transactions GROUP BY childId HAVING MAX(sequence) <> COUNT(*)`,
  'a void reverses a manual transaction': `
    SELECT childId, voidsId, amountCents FROM transactions WHERE type = 'void'
    EXCEPT SELECT childId, id, -amountCents FROM transactions WHERE type IN ('deposit', 'withdrawal')`,
  'an approved claim has its payment': `
    SELECT childId, id, transactionId, invoicedAmountCents FROM claims WHERE state = 'approved'
    EXCEPT SELECT childId, claimId, id, amountCents FROM transactions`,
  'a payment has its approved claim': `
    SELECT childId, claimId, id, amountCents FROM transactions WHERE type = 'chore_payment'
    EXCEPT SELECT childId, id, transactionId, invoicedAmountCents FROM claims`,
  'a purchased goal has its withdrawal': `
    SELECT childId, transactionId, priceCents FROM goals WHERE state = 'purchased'
    EXCEPT SELECT childId, id, -amountCents FROM transactions WHERE type = 'withdrawal'`,
  'no allowance is settled beyond the last processed day': `
    SELECT 1 FROM children, family WHERE lastAllowanceDate > date(lastAccrualDate, '+1 day')`,
  'an assignee is a child': `
    SELECT value FROM chores, json_each(assignees) EXCEPT SELECT id FROM children`,
};

/** Import relies on `validateLedger`, so only an independent check detects invalid rows that it accepts. */
export function listAuditViolations(database: Database): string[] {
  return Object.entries(AUDIT_QUERIES)
    .filter(([, source]) => database.getFirstSync(source, []) !== null)
    .map(([invariant]) => invariant);
}
