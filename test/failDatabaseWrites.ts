import type { FakeDatabase } from './fakes/database';

const ROW_WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\b/i;

/** Makes every row write throw, until `database.setStatementHook(null)`. */
export function failDatabaseWrites(database: FakeDatabase) {
  database.setStatementHook((source) => {
    if (ROW_WRITE_PATTERN.test(source)) {
      throw new Error('database or disk is full');
    }
  });
}
