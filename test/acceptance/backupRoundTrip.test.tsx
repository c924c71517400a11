import { selectFamilyTables } from '@/db/familyTables';
import { approveInvoice } from '@/services/claims';

import { createPin, enterPin, getControl, launchApp, openSettings, pressButton } from '../appDriver';
import { getLastExportText } from '../backupFiles';
import { addChild, addClaim, addInvoice, createTestFamily } from '../builders';

it('check 10: restores identical data after an export and an erase', async () => {
  const { platform, context, clock } = await createTestFamily();
  const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
  const siblingId = addChild(context, { name: 'ゆき🌸' });
  addClaim(context, childId);
  addInvoice(context, childId);
  approveInvoice(context, addInvoice(context, siblingId, { rewardCents: 250 }).claimId);
  clock.advanceDays(1);
  await launchApp(platform);

  await openSettings();
  await pressButton('Export backup');
  await pressButton('Share backup file');
  await pressButton('Yes, I saved it');
  const expectedTables = selectFamilyTables(context.database);

  await pressButton('Erase all data');
  await pressButton('Erase everything');
  await enterPin();

  platform.files.queuePickedFile(getLastExportText(platform));
  await pressButton('Restore a backup');
  await pressButton('Choose file');
  await pressButton('Restore this backup');
  await createPin();

  expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, $1,001.00');
  expect(getControl('button', 'ゆき🌸')).toHaveAccessibleName('ゆき🌸, $2.50');
  expect(selectFamilyTables(context.database)).toEqual(expectedTables);
});
