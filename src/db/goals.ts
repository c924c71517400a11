import type { Goal, LocalDate } from '@/domain/types';
import type { Database } from '@/platform/types';

import type { Table } from './sql';

export const goalsTable: Table<Goal> = {
  name: 'goals',
  columns: ['id', 'childId', 'name', 'emoji', 'priceCents', 'state', 'declineReason', 'transactionId', 'createdAt'],
};

export function selectOpenGoals(database: Database, childId: string): Goal[] {
  const source = `SELECT * FROM goals WHERE childId = ? AND state <> 'purchased' ORDER BY rowid`;
  return database.getAllSync<Goal>(source, [childId]);
}

export function selectRequestedGoals(database: Database): Goal[] {
  return database.getAllSync<Goal>(`SELECT * FROM goals WHERE state = 'requested' ORDER BY rowid`, []);
}

export function selectGoalsPurchasedSince(database: Database, childId: string, fromDate: LocalDate): Goal[] {
  return database.getAllSync<Goal>(
    `SELECT goals.* FROM goals JOIN transactions ON transactions.id = goals.transactionId
     WHERE goals.childId = ? AND occurredOn >= ? ORDER BY sequence DESC`,
    [childId, fromDate],
  );
}

export function deleteGoalRow(database: Database, goalId: string): void {
  database.runSync('DELETE FROM goals WHERE id = ?', [goalId]);
}
