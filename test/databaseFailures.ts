import type { FakeDatabase } from './fakes/database';

/**
 * Makes each statement that matches `sourcePattern` throw "disk full", until `database.setStatementHook(null)`.
 * Returns a mock that records each failure.
 */
export function failStatements(database: FakeDatabase, sourcePattern: RegExp) {
  const throwError = jest.fn(() => {
    throw new Error('disk full');
  });
  database.setStatementHook((source) => {
    if (sourcePattern.test(source)) {
      throwError();
    }
  });
  return throwError;
}

export function failDatabaseWrites(database: FakeDatabase) {
  failStatements(database, /^\s*(INSERT|UPDATE|DELETE)\b/i);
}
