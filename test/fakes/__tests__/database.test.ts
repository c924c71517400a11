import type { SqlValue } from '@/platform/types';

import { createFakeDatabase } from '../database';
import { createTestPlatform } from '../platform';

function createNotesDatabase() {
  const database = createFakeDatabase();
  database.execSync("CREATE TABLE notes (text TEXT) STRICT; INSERT INTO notes VALUES ('first')");
  return database;
}

describe('parameters', () => {
  it('binds whole numbers as doubles, as iOS does', () => {
    expect(createFakeDatabase().getFirstSync('SELECT ? / ? AS quotient', [5, 2])).toEqual({ quotient: 2.5 });
  });

  it('binds numbered placeholders', () => {
    const row = createFakeDatabase().getFirstSync('SELECT typeof(?2) AS second, typeof(?1) AS first', ['text', 2]);

    expect(row).toEqual({ first: 'text', second: 'real' });
  });

  it('ignores a question mark in a string literal', () => {
    expect(createFakeDatabase().getFirstSync("SELECT '?' AS text, ? AS value", [1])).toEqual({ text: '?', value: 1 });
  });

  it.each<unknown>([undefined, true])('rejects %s', (value) => {
    expect(() => createFakeDatabase().getFirstSync('SELECT ?', [value as SqlValue])).toThrow('params[0]');
  });

  it('rejects more than 32,766 values', () => {
    expect(() => createFakeDatabase().runSync('SELECT ?', Array(32_767).fill(null))).toThrow('exceeds 32766');
  });
});

describe('statements', () => {
  it('returns null when no row matches', () => {
    expect(createNotesDatabase().getFirstSync('SELECT * FROM notes WHERE text = ?', ['missing'])).toBeNull();
  });

  it('counts changed rows', () => {
    expect(createNotesDatabase().runSync('UPDATE notes SET text = ?', ['edited'])).toEqual({ changes: 1 });
  });

  it('rolls back when the statement hook fails the commit', () => {
    const database = createNotesDatabase();
    database.setStatementHook((source) => {
      if (source === 'COMMIT') {
        throw new Error('disk is full');
      }
    });

    expect(() => database.withTransactionSync(() => database.execSync('DELETE FROM notes'))).toThrow('disk is full');

    expect(database.getAllSync('SELECT * FROM notes', [])).toEqual([{ text: 'first' }]);
  });
});

describe('connection', () => {
  it('turns foreign keys off on each open', () => {
    const platform = createTestPlatform();
    platform.openDatabase().execSync('PRAGMA foreign_keys = ON');

    expect(platform.openDatabase().getFirstSync('PRAGMA foreign_keys', [])).toEqual({ foreign_keys: 0 });
  });

  it('loads exported bytes', () => {
    const database = createFakeDatabase();

    database.loadBytes(createNotesDatabase().exportBytes());

    expect(database.getAllSync('SELECT * FROM notes', [])).toEqual([{ text: 'first' }]);
  });

  it('keeps foreign keys on after an export', () => {
    const database = createNotesDatabase();
    database.execSync('PRAGMA foreign_keys = ON');

    database.exportBytes();

    expect(database.getFirstSync('PRAGMA foreign_keys', [])).toEqual({ foreign_keys: 1 });
  });

  it('rejects an export inside a transaction', () => {
    const database = createNotesDatabase();

    expect(() => database.withTransactionSync(database.exportBytes)).toThrow('inside a transaction');
  });
});
