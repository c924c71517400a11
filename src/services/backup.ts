import { familyTable, selectFamily } from '@/db/family';
import { deleteFamilyTables, insertFamilyTables, selectFamilyTables } from '@/db/familyTables';
import { runTransaction, updateRowById } from '@/db/sql';
import { assertBackupSize, type Backup, parseBackup, serializeBackup } from '@/domain/backup';
import type { LocalDate } from '@/domain/types';

import { getTimestamp, getToday, type ServiceContext } from './context';
import { assertNoFamily } from './family';
import { setPin } from './pin';
import { runWithErrorCode } from './runWithErrorCode';

/** Opens the share sheet with a backup file, which never holds the PIN secret. */
export function exportBackup(context: ServiceContext): Promise<void> {
  return runWithErrorCode('share_failed', () =>
    context.files.shareFile({
      fileName: `centling-backup-${getToday(context)}.json`,
      mimeType: 'application/json',
      text: serializeBackup({ exportedAt: getTimestamp(context), tables: selectFamilyTables(context.database) }),
    }),
  );
}

/** The share sheet does not report a cancel, so the export date is recorded only on the parent's confirmation. */
export function confirmBackupSaved(context: ServiceContext, lastExportDate: LocalDate = getToday(context)): void {
  const { database } = context;
  runTransaction(database, () => {
    updateRowById(database, familyTable, selectFamily(database).id, { lastExportDate });
  });
}

/** Opens the document picker and validates the chosen file, changing nothing. Resolves to `null` on cancel. */
export async function pickBackup(context: ServiceContext): Promise<Backup | null> {
  const file = await runWithErrorCode('file_unreadable', () => context.files.pickFile());
  if (file === null) {
    return null;
  }
  assertBackupSize(file.sizeBytes);
  return parseBackup(await runWithErrorCode('file_unreadable', () => file.readText()));
}

/** Replaces every row with the backup's, exactly, and keeps the PIN. The caller runs accrual afterwards. */
export function importBackup({ database }: ServiceContext, backup: Backup): void {
  runTransaction(database, () => {
    deleteFamilyTables(database);
    insertFamilyTables(database, backup.tables);
  });
}

/** Imports on first run. Writes the secret first, so that a family never exists without a PIN. */
export async function restoreFamily(context: ServiceContext, backup: Backup, pin: string): Promise<void> {
  assertNoFamily(context);
  await setPin(context, pin);
  importBackup(context, backup);
}
