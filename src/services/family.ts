import { familyTable, selectFamily, selectOptionalFamily } from '@/db/family';
import { deleteFamilyTables } from '@/db/familyTables';
import { insertRows, runTransaction, updateRowById } from '@/db/sql';
import { addLocalDays } from '@/domain/dates';
import { DomainError } from '@/domain/errors';
import { type FamilySettings, familySettingsSchema, type NewFamily, newFamilySchema } from '@/domain/schemas/family';
import { parseInput } from '@/domain/schemas/parseInput';
import type { Family } from '@/domain/types';

import { getTimestamp, getToday, type ServiceContext } from './context';
import { deletePin, setPin } from './pin';

/** Returns `null` before first run and after erasing. */
export function findFamily(context: ServiceContext): Family | null {
  return selectOptionalFamily(context.database);
}

export function getFamily(context: ServiceContext): Family {
  return selectFamily(context.database);
}

/** Guards the first-run use cases, which set a PIN without asking for the current one. */
export function assertNoFamily(context: ServiceContext): void {
  const family = findFamily(context);
  if (family) {
    throw new DomainError('family_exists', `family ${family.id} already exists`);
  }
}

/** Writes the secret first, so that a family never exists without a PIN. */
export async function createFamily(context: ServiceContext, input: NewFamily, pin: string): Promise<void> {
  const fields = parseInput(newFamilySchema, input);
  assertNoFamily(context);
  await setPin(context, pin);

  const family: Family = {
    ...fields,
    id: context.crypto.createId(),
    appearance: 'system',
    lastAccrualDate: addLocalDays(getToday(context), -1),
    lastExportDate: null,
    createdAt: getTimestamp(context),
  };
  insertRows(context.database, familyTable, [family]);
}

export function updateFamilySettings(context: ServiceContext, changes: Partial<FamilySettings>): void {
  runTransaction(context.database, () => {
    const family = selectFamily(context.database);
    const settings = parseInput(familySettingsSchema, { ...family, ...changes });
    updateRowById(context.database, familyTable, family.id, settings);
  });
}

/** Deletes the secret last, so that a failure never leaves data without a PIN. */
export async function eraseAllData(context: ServiceContext): Promise<void> {
  runTransaction(context.database, () => deleteFamilyTables(context.database));
  context.files.deleteCachedFiles();
  await deletePin(context);
}
