import type { Database } from '@/platform/types';

import { MIGRATIONS } from './migrations';
import { runTransaction, selectNumber } from './sql';

const PAGE_CACHE_KIB = 16_384;

/** Applies pending migrations and configures the connection. Throws without changing a database from a newer app. */
export function prepareDatabase(database: Database): void {
  const appliedCount = selectNumber(database, 'SELECT user_version AS value FROM pragma_user_version', []);
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(`user_version ${appliedCount} exceeds the supported version ${MIGRATIONS.length}`);
  }

  // Erased names and notes would stay readable in a write-ahead log and, without secure_delete, in free pages.
  database.execSync('PRAGMA journal_mode = DELETE; PRAGMA synchronous = EXTRA; PRAGMA secure_delete = ON');
  // Foreign keys stay off while migrating, because rebuilding a table with them on cascades deletes to the ledger.
  database.execSync('PRAGMA foreign_keys = OFF');
  MIGRATIONS.slice(appliedCount).forEach((migration, index) => {
    runTransaction(database, () => {
      database.execSync(migration);
      database.execSync(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  });
  database.execSync('PRAGMA foreign_keys = ON');
  // Recomputing balances scans an index that outgrows the default 2 MB page cache within ten years.
  database.execSync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  // A multi-row insert otherwise writes its statement journal to a temporary file.
  database.execSync('PRAGMA temp_store = MEMORY');
}
