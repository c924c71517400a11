import type { DailySnapshot } from '@/domain/types';
import type { Database } from '@/platform/types';

import type { Table } from './sql';

export const snapshotsTable: Table<DailySnapshot> = {
  name: 'snapshots',
  columns: ['childId', 'date', 'balanceCents'],
};

/** Returns the newest `limit` snapshots, oldest first. */
export function selectRecentSnapshots(database: Database, childId: string, limit: number): DailySnapshot[] {
  const source = 'SELECT * FROM snapshots WHERE childId = ? ORDER BY date DESC LIMIT ?';
  return database.getAllSync<DailySnapshot>(source, [childId, limit]).reverse();
}
