import { z } from 'zod';

import { DomainError } from './errors';
import { timestampSchema } from './schemas/fields';
import { familyTablesSchema } from './schemas/tables';
import type { FamilyTables, Timestamp } from './types';
import { validateLedger } from './validation';

const BACKUP_FORMAT = 'centling-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_BYTES = 100_000_000;

export interface Backup {
  exportedAt: Timestamp;
  tables: FamilyTables;
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown().optional() });

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  tables: familyTablesSchema,
});

export function serializeBackup({ exportedAt, tables }: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, tables });
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new DomainError('backup_too_large', `sizeBytes ${sizeBytes} exceeds the maximum ${MAX_BACKUP_BYTES}`);
  }
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    const code = text.includes(`"${BACKUP_FORMAT}"`) ? 'backup_damaged' : 'backup_unrecognized';
    throw new DomainError(code, 'text is not valid JSON', { cause });
  }
}

/** Checks the format name, the version, the schema and the ledger invariants, in that order. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);

  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new DomainError('backup_unrecognized', `format is not ${BACKUP_FORMAT}`);
  }
  const { version } = header.data;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new DomainError('backup_newer_version', `version ${version} exceeds the supported ${BACKUP_VERSION}`);
  }

  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    throw new DomainError('backup_damaged', 'backup does not match the schema', { cause: backup.error });
  }

  const { exportedAt, tables } = backup.data;
  const [violation] = validateLedger(tables);
  if (violation) {
    throw new DomainError('backup_damaged', `invariant ${violation.invariant} is violated: ${violation.message}`);
  }
  return { exportedAt, tables };
}
