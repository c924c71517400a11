import { failStatements } from '@test/databaseFailures';
import { createFakeDatabase } from '@test/fakes/database';
import { readBackupV1 } from '@test/fixtures/backupV1';

import { insertFamilyTables, selectFamilyTables } from '../familyTables';
import { MIGRATIONS } from '../migrations';
import { prepareDatabase } from '../prepareDatabase';
import { runTransaction } from '../sql';

it('records the number of applied migrations', () => {
  const database = createFakeDatabase();

  prepareDatabase(database);

  expect(database.getFirstSync('PRAGMA user_version', [])).toEqual({ user_version: MIGRATIONS.length });
});

it('keeps the rows on a later launch', () => {
  const database = createFakeDatabase();
  const { tables } = readBackupV1();
  prepareDatabase(database);
  runTransaction(database, () => insertFamilyTables(database, tables));
  database.resetConnection();

  prepareDatabase(database);

  expect(selectFamilyTables(database)).toEqual(tables);
});

it('enables foreign keys on a later launch', () => {
  const database = createFakeDatabase();
  prepareDatabase(database);
  database.resetConnection();

  prepareDatabase(database);

  expect(database.getFirstSync('PRAGMA foreign_keys', [])).toEqual({ foreign_keys: 1 });
});

it('uses a journal that is deleted on commit, so that it retains no erased rows', () => {
  const database = createFakeDatabase();

  prepareDatabase(database);

  expect(database.getFirstSync('PRAGMA journal_mode', [])).toEqual({ journal_mode: 'delete' });
});

it('rolls back a migration whose commit fails', () => {
  const database = createFakeDatabase();
  failStatements(database, /^COMMIT$/);

  expect(() => prepareDatabase(database)).toThrow('disk full');

  expect(database.getAllSync('SELECT name FROM sqlite_schema', [])).toEqual([]);
  expect(database.getFirstSync('PRAGMA user_version', [])).toEqual({ user_version: 0 });
});

it('refuses a database from a newer app without changing it', () => {
  const database = createFakeDatabase();
  database.execSync('PRAGMA user_version = 999');

  expect(() => prepareDatabase(database)).toThrow('user_version 999');

  expect(database.getFirstSync('PRAGMA user_version', [])).toEqual({ user_version: 999 });
});
