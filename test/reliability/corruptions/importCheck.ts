import { selectFamilyTables } from '@/db/familyTables';
import type { Backup } from '@/domain/backup';
import { DomainError } from '@/domain/errors';
import { validateLedger } from '@/domain/validation';
import { runAccrual } from '@/services/accrual';
import { confirmBackupSaved, exportBackup, importBackup } from '@/services/backup';

import { getLastExportText, pickBackupText } from '../../backupFiles';
import { createPopulatedFamily, type PopulatedFamily } from '../populatedFamily';
import { runReadUseCases } from './readUseCases';
import { listAuditViolations } from './sqlAudit';

const MALFORMED_DATE_PATTERN = /^(-\d+|\d{5,}|0*NaN)-(\d\d|NaN)-(\d\d|NaN)$/;

/** Returns the numbers and dates within `value` that a screen could not format. */
function listMalformedValues(value: unknown): unknown[] {
  if (typeof value === 'number') {
    return Number.isFinite(value) ? [] : [value];
  }
  if (typeof value === 'string') {
    return MALFORMED_DATE_PATTERN.test(value) ? [value] : [];
  }
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listMalformedValues) : [];
}

async function expectUsableImport({ platform, context }: PopulatedFamily, backup: Backup): Promise<void> {
  importBackup(context, backup);
  expect(selectFamilyTables(context.database)).toEqual(backup.tables);
  expect(listAuditViolations(context.database)).toEqual([]);

  runAccrual(context);
  expect(listMalformedValues(await runReadUseCases(context))).toEqual([]);

  await exportBackup(context);
  const nextBackup = await pickBackupText(platform, context, getLastExportText(platform));
  expect(validateLedger(nextBackup.tables)).toEqual([]);
}

/** Returns the text of a valid backup that is a week old, and a check for corrupted copies of it. */
export async function createImportCheck() {
  const family = await createPopulatedFamily();
  const { platform, context } = family;
  confirmBackupSaved(context);
  await exportBackup(context);
  const backupText = getLastExportText(platform);
  platform.clock.advanceDays(7);

  /** Holds `imported` and each refusal code that has occurred. */
  const outcomes = new Set<string>();

  async function expectRefusalOrUsableImport(text: string): Promise<void> {
    const expectedBytes = platform.database.exportBytes();
    const result = await pickBackupText(platform, context, text).catch((error: unknown) => {
      if (error instanceof DomainError) {
        return error;
      }
      throw error;
    });

    if (result instanceof DomainError) {
      expect(result.code).toMatch(/^backup_/);
      expect(Buffer.compare(platform.database.exportBytes(), expectedBytes)).toBe(0);
      outcomes.add(result.code);
    } else {
      await expectUsableImport(family, result);
      outcomes.add('imported');
    }
  }

  return { backupText, outcomes, expectRefusalOrUsableImport };
}
