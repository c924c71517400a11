import { createTestFamily, TEST_PIN } from '@test/builders';
import { failStatements } from '@test/databaseFailures';
import { createTestPlatform } from '@test/fakes/platform';
import { readBackupV1 } from '@test/fixtures/backupV1';
import { matchErrorCode } from '@test/matchers';

import { exportBackup, importBackup, restoreFamily } from '../backup';
import { createServiceContext, type ServiceContext } from '../context';
import { createFamily, eraseAllData, findFamily, getFamily, updateFamilySettings } from '../family';
import { setPin, verifyPin } from '../pin';

const NEW_FAMILY = { name: 'The Lees', currencySymbol: '€', weekStart: 1 };

describe.each([
  ['createFamily', (context: ServiceContext) => createFamily(context, NEW_FAMILY, '1357')],
  ['restoreFamily', (context: ServiceContext) => restoreFamily(context, readBackupV1(), '1357')],
])('%s', (_, completeFirstRun) => {
  it('stores the family', async () => {
    const context = createServiceContext(createTestPlatform());

    await completeFirstRun(context);

    expect(findFamily(context)?.currencySymbol).toBe('€');
  });

  it('overwrites the secret of an earlier install', async () => {
    const context = createServiceContext(createTestPlatform());
    await setPin(context, '9999');

    await completeFirstRun(context);

    expect(await verifyPin(context, '1357')).toMatchObject({ isAccepted: true });
  });

  it('stores no family when the secret cannot be written', async () => {
    const platform = createTestPlatform();
    const context = createServiceContext(platform);
    platform.secureStore.setWriteError(new Error('keychain locked'));

    await expect(completeFirstRun(context)).rejects.toThrow(matchErrorCode('secure_store_unavailable'));
    expect(findFamily(context)).toBeNull();
  });

  it('keeps the PIN of an existing family', async () => {
    const { context } = await createTestFamily();

    await expect(completeFirstRun(context)).rejects.toThrow(matchErrorCode('family_exists'));
    expect(await verifyPin(context, TEST_PIN)).toMatchObject({ isAccepted: true });
  });
});

it('changes one setting and keeps the others', async () => {
  const { context } = await createTestFamily();
  const family = getFamily(context);

  updateFamilySettings(context, { appearance: 'dark' });

  expect(getFamily(context)).toEqual({ ...family, appearance: 'dark' });
});

describe('eraseAllData', () => {
  it('deletes the data, the cached exports and the secret', async () => {
    const { context, platform } = await createTestFamily();
    importBackup(context, readBackupV1());
    await exportBackup(context);

    await eraseAllData(context);

    expect(findFamily(context)).toBeNull();
    expect(platform.files.getCachedFileCount()).toBe(0);
    expect(platform.secureStore.entries.size).toBe(0);
  });

  it('leaves no name in the database file', async () => {
    const { context, platform } = await createTestFamily();
    updateFamilySettings(context, { name: 'The Okafors' });

    await eraseAllData(context);

    expect(Buffer.from(platform.database.exportBytes()).includes('Okafors')).toBe(false);
  });

  it('keeps the secret when the data cannot be deleted', async () => {
    const { context, platform } = await createTestFamily();
    failStatements(platform.database, /^COMMIT$/);

    await expect(eraseAllData(context)).rejects.toThrow('disk full');

    expect(findFamily(context)).not.toBeNull();
    expect(await verifyPin(context, TEST_PIN)).toMatchObject({ isAccepted: true });
  });
});
