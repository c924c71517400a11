import type { EarningsTotal, InterestTotal } from '@/domain/ledger';
import type { TypeTotal } from '@/domain/statement';
import type { DateRange, LocalDate } from '@/domain/types';
import type { Database } from '@/platform/types';

import { selectNumber } from './sql';

export function sumAllInterest(database: Database, childId: string): number {
  const source = `SELECT SUM(amountCents) AS value FROM transactions WHERE childId = ? AND type = 'interest'`;
  return selectNumber(database, source, [childId]);
}

/** Returns `null` when the range has no interest. */
export function sumInterestInRange(database: Database, childId: string, range: DateRange): InterestTotal | null {
  return database.getFirstSync<InterestTotal>(
    `SELECT SUM(amountCents) AS amountCents, COUNT(*) AS dayCount, MAX(occurredOn) AS latestDate
     FROM transactions WHERE childId = ? AND occurredOn BETWEEN ? AND ? AND type = 'interest'
     GROUP BY childId`,
    [childId, range.fromDate, range.toDate],
  );
}

export function sumTransactionsBefore(database: Database, childId: string, beforeDate: LocalDate): number {
  const source = 'SELECT SUM(amountCents) AS value FROM transactions WHERE childId = ? AND occurredOn < ?';
  return selectNumber(database, source, [childId, beforeDate]);
}

/** Returns one total for each type and sign, largest first. */
export function sumTransactionsByType(database: Database, childId: string, range: DateRange): TypeTotal[] {
  return database.getAllSync<TypeTotal>(
    `SELECT type, SUM(amountCents) AS amountCents, COUNT(*) AS transactionCount
     FROM transactions WHERE childId = ? AND occurredOn BETWEEN ? AND ?
     GROUP BY type, transactions.amountCents > 0
     ORDER BY ABS(SUM(transactions.amountCents)) DESC, type`,
    [childId, range.fromDate, range.toDate],
  );
}

/** Returns the money in after `afterSequence` by type, with interest last. Voided deposits do not count. */
export function sumEarningsByType(database: Database, childId: string, afterSequence: number): EarningsTotal[] {
  return database.getAllSync<EarningsTotal>(
    `WITH totals AS (
       SELECT childId, type, SUM(amountCents) AS amountCents, COUNT(*) AS transactionCount, MAX(sequence) AS sequence
       FROM transactions AS entry
       WHERE childId = ? AND sequence > ? AND type NOT IN ('withdrawal', 'void')
         AND NOT EXISTS (SELECT 1 FROM transactions WHERE voidsId = entry.id)
       GROUP BY type
     )
     SELECT totals.type, totals.amountCents, totals.transactionCount, newest.note, newest.occurredOn, chores.emoji
     FROM totals
     LEFT JOIN transactions AS newest USING (childId, sequence)
     LEFT JOIN claims ON claims.id = newest.claimId
     LEFT JOIN chores ON chores.id = claims.choreId
     ORDER BY totals.type = 'interest', totals.sequence DESC`,
    [childId, afterSequence],
  );
}
