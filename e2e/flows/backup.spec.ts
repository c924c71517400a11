import { chooseFile, createPin, enterPin, getControl, openScenario, openSettings, pressButton } from '../actions';
import { expect, test } from '../fixtures';

test('restores the family from a downloaded backup after an erase', async ({ page, checkAccessibility }) => {
  await openScenario(page);
  const expectedProfileTexts = await page.getByRole('button').allTextContents();

  const download = await test.step('export', async () => {
    await openSettings(page);
    await pressButton(page, 'Export backup');
    await checkAccessibility();
    const downloadPromise = page.waitForEvent('download');
    await pressButton(page, 'Share backup file');
    await checkAccessibility();
    await pressButton(page, 'Yes, I saved it');
    return downloadPromise;
  });

  await test.step('erase', async () => {
    await pressButton(page, 'Erase all data');
    await checkAccessibility();
    await pressButton(page, 'Erase everything');
    await checkAccessibility();
    await enterPin(page);
  });

  await test.step('restore', async () => {
    await pressButton(page, 'Restore a backup');
    await checkAccessibility();
    await chooseFile(page, await download.path());
    await checkAccessibility();
    await pressButton(page, 'Restore this backup');
    await createPin(page);
  });

  await expect(page.getByRole('button')).toHaveText(expectedProfileTexts);
});

test('replaces the family with an uploaded backup', async ({ page, checkAccessibility }) => {
  await openScenario(page, 'first-day');
  await openSettings(page);

  await pressButton(page, 'Import backup');
  await chooseFile(page, 'test/fixtures/backup-v1.json');
  await checkAccessibility();
  await pressButton(page, 'Replace with this backup');
  await enterPin(page);

  await expect(getControl(page, 'button', 'ゆき')).toHaveAccessibleName('ゆき, €5.00');
});
