import type { FamilyTables } from '@/domain/types';
import type { Database } from '@/platform/types';

import { childrenTable } from './children';
import { insertChores, selectChores } from './chores';
import { claimsTable } from './claims';
import { familyTable, selectFamily } from './family';
import { goalsTable } from './goals';
import { skippedOccurrencesTable } from './skippedOccurrences';
import { snapshotsTable } from './snapshots';
import { insertRows, selectAllRows } from './sql';
import { transactionsTable } from './transactions';

export function selectFamilyTables(database: Database): FamilyTables {
  return {
    family: selectFamily(database),
    children: selectAllRows(database, childrenTable),
    chores: selectChores(database),
    skippedOccurrences: selectAllRows(database, skippedOccurrencesTable),
    claims: selectAllRows(database, claimsTable),
    transactions: selectAllRows(database, transactionsTable),
    snapshots: selectAllRows(database, snapshotsTable),
    goals: selectAllRows(database, goalsTable),
  };
}

export function insertFamilyTables(database: Database, tables: FamilyTables): void {
  insertRows(database, familyTable, [tables.family]);
  insertRows(database, childrenTable, tables.children);
  insertChores(database, tables.chores);
  insertRows(database, skippedOccurrencesTable, tables.skippedOccurrences);
  insertRows(database, claimsTable, tables.claims);
  insertRows(database, transactionsTable, tables.transactions);
  insertRows(database, snapshotsTable, tables.snapshots);
  insertRows(database, goalsTable, tables.goals);
}

/** Deletes rows instead of the file, because Android cannot delete an open database. */
export function deleteFamilyTables(database: Database): void {
  database.execSync(`
    DELETE FROM goals;
    DELETE FROM snapshots;
    DELETE FROM transactions;
    DELETE FROM claims;
    DELETE FROM skipped_occurrences;
    DELETE FROM chores;
    DELETE FROM children;
    DELETE FROM family;
  `);
}
