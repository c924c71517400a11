import type { SqlJsStatic, Statement } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database, SqlValue } from '@/platform/types';

const MAX_PARAMETER_COUNT = 32_766;

/** Matches a `?` or `?NNN` placeholder, and the literals and comments in which `?` is not one. */
const PLACEHOLDER_PATTERN = /'[^']*'|"[^"]*"|--.*|\/\*[\s\S]*?\*\/|\?(\d*)/g;

export type StatementHook = (source: string) => void;

export interface FakeDatabase extends Database {
  /** Calls `hook` before each statement, including BEGIN, COMMIT and ROLLBACK. If it throws, the statement fails. */
  setStatementHook(hook: StatementHook | null): void;
  /** Keeps the data and turns foreign keys off, as opening a new connection does. */
  resetConnection(): void;
  /** Returns the database file. Throws inside a transaction. */
  exportBytes(): Uint8Array;
  /** Replaces the data with a copy of the database file in `bytes`. */
  loadBytes(bytes: Uint8Array): void;
  /** Frees the memory that holds the data. */
  close(): void;
}

let sqlJs: SqlJsStatic | undefined;

/** Compiles SQLite's WebAssembly build. Await it once before `createFakeDatabase` or `createTestPlatform`. */
export async function loadSqlJs(): Promise<void> {
  sqlJs ??= await initSqlJs();
}

/** expo-sqlite coerces `undefined` and booleans, which would hide a missing field or a missing conversion. */
function assertValidParams(params: SqlValue[]): void {
  if (params.length > MAX_PARAMETER_COUNT) {
    throw new Error(`params.length ${params.length} exceeds ${MAX_PARAMETER_COUNT}`);
  }
  params.forEach((value, index) => {
    if (value !== null && typeof value !== 'string' && typeof value !== 'number') {
      throw new TypeError(`params[${index}] has type ${typeof value}; expected a string, a number or null`);
    }
  });
}

/** iOS binds every number as a double. sql.js binds whole numbers as integers, so the SQL converts them. */
function convertNumberParamsToReal(source: string, params: SqlValue[]): string {
  let highestPosition = 0;
  return source.replace(PLACEHOLDER_PATTERN, (token, digits: string | undefined) => {
    if (digits === undefined) {
      return token;
    }
    const position = digits === '' ? highestPosition + 1 : Number(digits);
    highestPosition = Math.max(highestPosition, position);
    return typeof params[position - 1] === 'number' ? `(${token} + 0.0)` : token;
  });
}

/** Creates an empty in-memory SQLite database with the behavior of expo-sqlite's synchronous API. */
export function createFakeDatabase(): FakeDatabase {
  if (!sqlJs) {
    throw new Error('sql.js is not loaded; await loadSqlJs() first');
  }
  const { Database: Connection } = sqlJs;
  let connection = new Connection();
  let isInTransaction = false;
  let statementHook: StatementHook | null = null;

  function execSync(source: string): void {
    statementHook?.(source);
    connection.exec(source);
  }

  function runStatement<Result>(source: string, params: SqlValue[], read: (statement: Statement) => Result): Result {
    assertValidParams(params);
    statementHook?.(source);
    const statement = connection.prepare(convertNumberParamsToReal(source, params));
    try {
      statement.bind(params);
      return read(statement);
    } finally {
      statement.free();
    }
  }

  /** Restores `foreign_keys` after a `task` that reopens the connection. */
  function preserveForeignKeys<Result>(task: () => Result): Result {
    if (isInTransaction) {
      throw new Error('The connection cannot be reopened inside a transaction');
    }
    const isEnabled = connection.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0] === 1;
    const result = task();
    if (isEnabled) {
      connection.exec('PRAGMA foreign_keys = ON');
    }
    return result;
  }

  return {
    execSync,
    runSync: (source, params) =>
      runStatement(source, params, (statement) => {
        statement.step();
        return { changes: connection.getRowsModified() };
      }),
    getFirstSync: <Row>(source: string, params: SqlValue[]) =>
      runStatement(source, params, (statement) => (statement.step() ? (statement.getAsObject() as Row) : null)),
    getAllSync: <Row>(source: string, params: SqlValue[]) =>
      runStatement(source, params, (statement) => {
        // As in expo-sqlite, the column names are read once per statement.
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((columnName, index) => {
            row[columnName] = values[index];
          });
          rows.push(row as Row);
        }
        return rows;
      }),
    // As in expo-sqlite, a nested call fails on BEGIN and rolls the outer transaction back.
    withTransactionSync(task) {
      isInTransaction = true;
      try {
        execSync('BEGIN');
        task();
        execSync('COMMIT');
      } catch (error) {
        execSync('ROLLBACK');
        throw error;
      } finally {
        isInTransaction = false;
      }
    },
    setStatementHook(hook) {
      statementHook = hook;
    },
    resetConnection() {
      connection.exec('PRAGMA foreign_keys = OFF');
    },
    exportBytes: () => preserveForeignKeys(() => connection.export()),
    close: () => connection.close(),
    loadBytes(bytes) {
      preserveForeignKeys(() => {
        connection.close();
        connection = new Connection(new Uint8Array(bytes));
      });
    },
  };
}
