import type { LedgerEntry } from '@/domain/ledger';
import type { DateRange, LocalDate, Transaction } from '@/domain/types';
import type { Database } from '@/platform/types';

import { requireRow, selectNumber, type Table } from './sql';

export const transactionsTable: Table<Transaction> = {
  name: 'transactions',
  columns: [
    'id',
    'childId',
    'sequence',
    'type',
    'amountCents',
    'note',
    'claimId',
    'voidsId',
    'occurredOn',
    'createdAt',
  ],
};

const SELECT_LEDGER_ENTRIES = `
  SELECT entry.*, COALESCE(chores.emoji, goals.emoji) AS emoji, goals.id AS goalId, reversal.occurredOn AS voidedOn
  FROM transactions AS entry
  LEFT JOIN transactions AS reversal ON reversal.voidsId = entry.id
  LEFT JOIN claims ON claims.id = entry.claimId
  LEFT JOIN chores ON chores.id = claims.choreId
  LEFT JOIN goals ON goals.transactionId = entry.id`;

export function selectLedgerEntry(database: Database, transactionId: string): LedgerEntry {
  const row = database.getFirstSync<LedgerEntry>(`${SELECT_LEDGER_ENTRIES} WHERE entry.id = ?`, [transactionId]);
  return requireRow(row, `transaction ${transactionId}`);
}

/** Returns the entries newest first. */
export function selectNonInterestEntries(database: Database, childId: string, range: DateRange): LedgerEntry[] {
  return database.getAllSync<LedgerEntry>(
    `${SELECT_LEDGER_ENTRIES}
     WHERE entry.childId = ? AND entry.occurredOn BETWEEN ? AND ? AND entry.type <> 'interest'
     ORDER BY entry.occurredOn DESC, entry.sequence DESC`,
    [childId, range.fromDate, range.toDate],
  );
}

/** Returns the transactions newest first. */
export function selectInterestTransactions(database: Database, childId: string, range: DateRange): Transaction[] {
  return database.getAllSync<Transaction>(
    `SELECT * FROM transactions WHERE childId = ? AND occurredOn BETWEEN ? AND ? AND type = 'interest'
     ORDER BY occurredOn DESC`,
    [childId, range.fromDate, range.toDate],
  );
}

/** Returns the child's whole ledger, oldest first. */
export function selectChildTransactions(database: Database, childId: string): Transaction[] {
  const source = 'SELECT * FROM transactions WHERE childId = ? ORDER BY occurredOn, sequence';
  return database.getAllSync<Transaction>(source, [childId]);
}

/** Returns the dates of the child's oldest and newest transactions, or `null` for an empty ledger. */
export function selectLedgerRange(database: Database, childId: string): DateRange | null {
  return database.getFirstSync<DateRange>(
    `SELECT (SELECT MIN(occurredOn) FROM transactions WHERE childId = ?) AS fromDate,
            (SELECT MAX(occurredOn) FROM transactions WHERE childId = ?) AS toDate
     WHERE fromDate IS NOT NULL`,
    [childId, childId],
  );
}

export function selectLatestDateBefore(database: Database, childId: string, beforeDate: LocalDate): LocalDate | null {
  const source = 'SELECT MAX(occurredOn) AS date FROM transactions WHERE childId = ? AND occurredOn < ?';
  return database.getFirstSync<{ date: LocalDate | null }>(source, [childId, beforeDate])?.date ?? null;
}

/** Returns 0 for an empty ledger. */
export function selectLastSequence(database: Database, childId: string): number {
  return selectNumber(database, 'SELECT MAX(sequence) AS value FROM transactions WHERE childId = ?', [childId]);
}
