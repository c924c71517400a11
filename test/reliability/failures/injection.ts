import { dumpDatabase } from './databaseDump';
import type { FakeDatabase } from '../../fakes/database';

interface Attempt {
  /** `null` when the call ran fewer statements than the failure's index. */
  failedStatement: string | null;
  hasThrown: boolean;
}

/** Runs `call` while its SQL statement at `failureIndex`, counted from 0, fails. */
async function runWithFailure(database: FakeDatabase, failureIndex: number, call: () => unknown): Promise<Attempt> {
  const attempt: Attempt = { failedStatement: null, hasThrown: false };
  let remainingCount = failureIndex;

  database.setStatementHook((source) => {
    const statements = source.split(';').filter((statement) => statement.trim() !== '');
    attempt.failedStatement = statements[remainingCount] ?? null;
    if (attempt.failedStatement === null) {
      remainingCount -= statements.length;
      return;
    }
    database.setStatementHook(null);
    // In a script of several statements, SQLite has already run those before the one that fails.
    statements.slice(0, remainingCount).forEach((statement) => database.execSync(statement));
    throw new Error(`Injected failure at failureIndex ${failureIndex}`);
  });

  try {
    await call();
  } catch (error) {
    if (attempt.failedStatement === null) {
      throw error;
    }
    attempt.hasThrown = true;
  } finally {
    database.setStatementHook(null);
  }
  return attempt;
}

/**
 * Fails each SQL statement of `call` in turn, including BEGIN and COMMIT, and expects an error and an unchanged
 * database each time. The last attempt has no injected failure and must succeed, like a user's retry.
 */
export async function expectAtomicCall(database: FakeDatabase, call: () => unknown): Promise<void> {
  const expectedDump = dumpDatabase(database);

  for (let failureIndex = 0; ; failureIndex += 1) {
    const { failedStatement, hasThrown } = await runWithFailure(database, failureIndex, call);
    if (failedStatement === null) {
      expect(failureIndex).toBeGreaterThan(0);
      return;
    }
    const isUnchanged = dumpDatabase(database) === expectedDump;
    expect({ failedStatement, hasThrown, isUnchanged }).toEqual({
      failedStatement,
      hasThrown: true,
      isUnchanged: true,
    });
  }
}
