import { runAccrual } from '@/services/accrual';
import { exportBackup } from '@/services/backup';
import { eraseAllData } from '@/services/family';

import { getLastExportText, pickBackupText } from '../backupFiles';
import { expectAtomicCall } from './failures/injection';
import { FIRST_RUN_USE_CASES, WRITE_USE_CASES } from './failures/writeUseCases';
import { createPopulatedFamily } from './populatedFamily';

async function createFamilyWithBackup() {
  const family = await createPopulatedFamily();
  const { platform, context } = family;
  await exportBackup(context);
  const backup = await pickBackupText(platform, context, getLastExportText(platform));
  return { family, backup, database: platform.database, clock: platform.clock };
}

describe('a failure at any SQL statement leaves the database unchanged', () => {
  it.each(Object.entries(WRITE_USE_CASES))('in %s', async (_, callUseCase) => {
    const { family, backup, database } = await createFamilyWithBackup();

    await expectAtomicCall(database, () => callUseCase(family, backup));
  });

  it.each(Object.entries(WRITE_USE_CASES))('in %s with interest and allowance pending', async (_, callUseCase) => {
    const { family, backup, database, clock } = await createFamilyWithBackup();
    clock.advanceDays(4);

    await expectAtomicCall(database, () => callUseCase(family, backup));
  });

  it.each(Object.entries(FIRST_RUN_USE_CASES))('in %s', async (_, callUseCase) => {
    const { family, backup, database } = await createFamilyWithBackup();
    await eraseAllData(family.context);

    await expectAtomicCall(database, () => callUseCase(family, backup));
  });

  // 600 days exceed both the allowance catch-up limit and the rows of one INSERT.
  it.each([1, 600])('in runAccrual with a backlog of %i days', async (dayCount) => {
    const { platform, context } = await createPopulatedFamily();
    platform.clock.advanceDays(dayCount);

    await expectAtomicCall(platform.database, () => runAccrual(context));
  });
});
