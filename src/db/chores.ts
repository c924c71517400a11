import type { Chore, DateRange } from '@/domain/types';
import type { Database } from '@/platform/types';

import { insertRows, selectAllRows, selectNumber, selectRowById, type Table, updateRowById } from './sql';

/** SQLite has no array or boolean type: the arrays are JSON text, and `archived` is 0 or 1. */
interface ChoreRow extends Omit<Chore, 'assignees' | 'weekdays' | 'archived'> {
  assignees: string;
  weekdays: string;
  archived: number;
}

const choresTable: Table<ChoreRow> = {
  name: 'chores',
  columns: [
    'id',
    'title',
    'description',
    'emoji',
    'rewardCents',
    'assignmentMode',
    'assignees',
    'startDate',
    'recurrence',
    'weekdays',
    'maxClaims',
    'archived',
    'createdAt',
  ],
};

function encodeChore(chore: Chore): ChoreRow {
  return {
    ...chore,
    assignees: JSON.stringify(chore.assignees),
    weekdays: JSON.stringify(chore.weekdays),
    archived: Number(chore.archived),
  };
}

function decodeChore(row: ChoreRow): Chore {
  return {
    ...row,
    assignees: JSON.parse(row.assignees) as string[],
    weekdays: JSON.parse(row.weekdays) as number[],
    archived: row.archived === 1,
  };
}

export function selectChore(database: Database, choreId: string): Chore {
  return decodeChore(selectRowById(database, choresTable, choreId));
}

export function selectChores(database: Database): Chore[] {
  return selectAllRows(database, choresTable).map(decodeChore);
}

/** Returns the chores that can occur in the range or have a claim in it, omitting the finished ones that accumulate. */
export function selectChoresInRange(database: Database, { fromDate, toDate }: DateRange): Chore[] {
  const source = `
    SELECT * FROM chores
    WHERE (NOT archived AND startDate <= ?2 AND (recurrence <> 'none' OR startDate >= ?1))
      OR id IN (SELECT choreId FROM claims WHERE state <> 'cancelled' AND occurrenceDate BETWEEN ?1 AND ?2)
    ORDER BY rowid`;
  return database.getAllSync<ChoreRow>(source, [fromDate, toDate]).map(decodeChore);
}

export function selectUnassignedChores(database: Database): Chore[] {
  const source = `SELECT * FROM chores WHERE NOT archived AND assignmentMode <> 'all' AND assignees = '[]'`;
  return database.getAllSync<ChoreRow>(source, []).map(decodeChore);
}

export function countActiveChores(database: Database): number {
  return selectNumber(database, 'SELECT COUNT(*) AS value FROM chores WHERE NOT archived', []);
}

export function insertChores(database: Database, chores: Chore[]): void {
  insertRows(database, choresTable, chores.map(encodeChore));
}

export function updateChoreRow(database: Database, chore: Chore): void {
  updateRowById(database, choresTable, chore.id, encodeChore(chore));
}

/** Removes the child from every chore, keeping the order of the other assignees. */
export function removeAssignee(database: Database, childId: string): void {
  database.runSync(
    `UPDATE chores SET assignees = json_remove(assignees, (SELECT fullkey FROM json_each(assignees) WHERE value = ?1))
     WHERE ?1 IN (SELECT value FROM json_each(assignees))`,
    [childId],
  );
}
