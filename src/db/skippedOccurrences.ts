import type { DateRange, OccurrenceKey } from '@/domain/types';
import type { Database } from '@/platform/types';

import type { Table } from './sql';

export const skippedOccurrencesTable: Table<OccurrenceKey> = {
  name: 'skipped_occurrences',
  columns: ['choreId', 'occurrenceDate'],
};

export function selectSkippedOccurrences(database: Database, { fromDate, toDate }: DateRange): OccurrenceKey[] {
  const source = 'SELECT * FROM skipped_occurrences WHERE occurrenceDate BETWEEN ? AND ?';
  return database.getAllSync<OccurrenceKey>(source, [fromDate, toDate]);
}

/** Does nothing when the occurrence is already skipped. */
export function insertSkippedOccurrence(database: Database, { choreId, occurrenceDate }: OccurrenceKey): void {
  const source = 'INSERT INTO skipped_occurrences (choreId, occurrenceDate) VALUES (?, ?) ON CONFLICT DO NOTHING';
  database.runSync(source, [choreId, occurrenceDate]);
}

export function deleteSkippedOccurrence(database: Database, { choreId, occurrenceDate }: OccurrenceKey): void {
  const source = 'DELETE FROM skipped_occurrences WHERE choreId = ? AND occurrenceDate = ?';
  database.runSync(source, [choreId, occurrenceDate]);
}
