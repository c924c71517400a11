import { readBackupV1 } from '@test/fixtures/backupV1';

import type { FamilyTables } from '../types';
import { validateLedger } from '../validation';

type TableName = 'children' | 'chores' | 'claims' | 'transactions' | 'goals';

function listViolatedInvariants(tables: FamilyTables): string[] {
  return validateLedger(tables).map((violation) => violation.invariant);
}

it('accepts a consistent ledger', () => {
  expect(validateLedger(readBackupV1().tables)).toEqual([]);
});

it.each<[string, string, TableName, string, object]>([
  ['unique_ids', 'a repeated id', 'goals', 'goal-saving', { id: 'goal-declined' }],
  ['unique_keys', 'a repeated sequence', 'transactions', 'mia-2', { sequence: 1 }],
  ['unique_keys', 'two interest rows on one day', 'transactions', 'mia-8', { occurredOn: '2027-01-04' }],
  ['unique_keys', 'two active claims by one child', 'claims', 'claim-claimed', { occurrenceDate: '2027-01-05' }],
  ['references', 'a missing child', 'goals', 'goal-saving', { childId: 'missing' }],
  ['references', 'a missing chore', 'claims', 'claim-claimed', { choreId: 'missing' }],
  ['references', 'a missing assignee', 'chores', 'beds', { assignees: ['missing'] }],
  ['balances', 'a balance that is one cent too high', 'children', 'mia', { balanceCents: 9070 }],
  ['sequences', 'a gap in the sequence', 'transactions', 'mia-8', { sequence: 9 }],
  ['sequences', 'a lastSeenSequence past the ledger', 'children', 'mia', { lastSeenSequence: 9 }],
  ['transaction_fields', 'a positive withdrawal', 'transactions', 'yuki-1', { type: 'withdrawal' }],
  ['transaction_fields', 'a deposit with a claim', 'transactions', 'yuki-1', { claimId: 'claim-invoiced' }],
  ['voids', 'a void of a different amount', 'transactions', 'mia-3', { voidsId: 'mia-1' }],
  ['voids', 'a void of an allowance', 'transactions', 'mia-2', { type: 'allowance' }],
  ['claim_fields', 'an invoice without an amount', 'claims', 'claim-invoiced', { invoicedAmountCents: null }],
  ['claim_fields', 'an unpaid claim with a payment', 'claims', 'claim-claimed', { transactionId: 'mia-1' }],
  ['payments', 'a payment that differs from its invoice', 'claims', 'claim-approved', { invoicedAmountCents: 100 }],
  ['payments', 'an unapproved payment', 'claims', 'claim-approved', { state: 'invoiced', transactionId: null }],
  ['purchases', 'a price that differs from its withdrawal', 'goals', 'goal-purchased', { priceCents: 100 }],
  ['purchases', 'an open goal with a withdrawal', 'goals', 'goal-purchased', { state: 'saving' }],
  ['accrual_dates', 'interest after lastAccrualDate', 'transactions', 'mia-8', { occurredOn: '2027-01-06' }],
  ['accrual_dates', 'an allowance after lastAllowanceDate', 'transactions', 'mia-5', { occurredOn: '2027-01-07' }],
  ['allowance_dates', 'an unprocessed lastAllowanceDate', 'children', 'mia', { lastAllowanceDate: '2027-01-07' }],
])('reports %s for %s', (invariant, _, tableName, rowId, changes) => {
  const { tables } = readBackupV1();
  const rows = tables[tableName].map((row) => (row.id === rowId ? { ...row, ...changes } : row));

  expect(listViolatedInvariants({ ...tables, [tableName]: rows })).toContain(invariant);
});

it.each(['snapshots', 'skippedOccurrences'] as const)('reports unique_keys for a repeated row in %s', (tableName) => {
  const { tables } = readBackupV1();
  const rows = [...tables[tableName], tables[tableName][0]];

  expect(listViolatedInvariants({ ...tables, [tableName]: rows })).toEqual(['unique_keys']);
});

it('reports accrual_dates for a snapshot after lastAccrualDate', () => {
  const { tables } = readBackupV1();
  tables.snapshots.push({ childId: 'mia', date: '2027-01-06', balanceCents: 9069 });

  expect(listViolatedInvariants(tables)).toEqual(['accrual_dates']);
});
