import type { Database } from '@/platform/types';

/** Returns every row of every table as text. It reads the table names from SQLite, so it covers new tables too. */
export function dumpDatabase(database: Database): string {
  const tables = database.getAllSync<{ name: string }>(`SELECT name FROM sqlite_schema WHERE type = 'table'`, []);
  return tables
    .flatMap(({ name }) =>
      database.getAllSync(`SELECT * FROM ${name}`, []).map((row) => `${name} ${JSON.stringify(row)}`),
    )
    .join('\n');
}
