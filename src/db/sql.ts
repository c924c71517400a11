import { DomainError } from '@/domain/errors';
import type { Database, SqlValue } from '@/platform/types';

/** SQLite allows 32,766 parameters, but resolves numbered ones in quadratic time, so batches stay small. */
const INSERT_BATCH_ROW_COUNT = 125;

type SqlRow<Row> = Record<keyof Row, SqlValue>;

/** The only source of the identifiers that the functions below put into SQL. Values are always bound. */
export interface Table<Row> {
  name: string;
  columns: (keyof Row & string)[];
}

/** Runs `task` in one transaction and returns its result. `task` must be synchronous, and transactions do not nest. */
export function runTransaction<Result>(database: Database, task: () => Result): Result {
  let result!: Result;
  database.withTransactionSync(() => {
    result = task();
  });
  return result;
}

/** Returns the `value` column of the first row. An aggregate over no rows gives 0. */
export function selectNumber(database: Database, source: string, params: SqlValue[]): number {
  return database.getFirstSync<{ value: number | null }>(source, params)?.value ?? 0;
}

export function requireRow<Row>(row: Row | null | undefined, description: string): Row {
  if (row === null || row === undefined) {
    throw new DomainError('not_found', `${description} does not exist`);
  }
  return row;
}

export function selectRowById<Row>(database: Database, table: Table<Row>, id: string): Row {
  const row = database.getFirstSync<Row>(`SELECT * FROM ${table.name} WHERE id = ?`, [id]);
  return requireRow(row, `id ${id} in table ${table.name}`);
}

/** Returns the rows in insertion order. */
export function selectAllRows<Row>(database: Database, table: Table<Row>): Row[] {
  return database.getAllSync<Row>(`SELECT * FROM ${table.name} ORDER BY rowid`, []);
}

/** Binds each distinct value once. Most values repeat between rows, and binding is half the cost of an insert. */
function insertBatch<Row extends SqlRow<Row>>(database: Database, { name, columns }: Table<Row>, rows: Row[]): void {
  const placeholders = new Map<SqlValue, string>();

  function getPlaceholder(value: SqlValue): string {
    const placeholder = placeholders.get(value) ?? `?${placeholders.size + 1}`;
    placeholders.set(value, placeholder);
    return placeholder;
  }

  const tuples = rows.map((row) => `(${columns.map((column) => getPlaceholder(row[column])).join(', ')})`);
  database.runSync(`INSERT INTO ${name} (${columns.join(', ')}) VALUES ${tuples.join(', ')}`, [...placeholders.keys()]);
}

export function insertRows<Row extends SqlRow<Row>>(database: Database, table: Table<Row>, rows: Row[]): void {
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_ROW_COUNT) {
    insertBatch(database, table, rows.slice(startIndex, startIndex + INSERT_BATCH_ROW_COUNT));
  }
}

export function updateRowById<Row extends SqlRow<Row>>(
  database: Database,
  table: Table<Row>,
  id: string,
  changes: Partial<Row>,
): void {
  const columns = table.columns.filter((column) => column !== 'id' && changes[column] !== undefined);
  const assignments = columns.map((column) => `${column} = ?`).join(', ');
  const values = columns.map((column) => changes[column] as SqlValue);
  const result = database.runSync(`UPDATE ${table.name} SET ${assignments} WHERE id = ?`, [...values, id]);
  if (result.changes === 0) {
    throw new DomainError('not_found', `id ${id} in table ${table.name} does not exist`);
  }
}
