import {
  chooseFile,
  enterPin,
  fillField,
  getControl,
  getVisibleText,
  openScenario,
  openSettings,
  pressButton,
  selectOption,
} from '../actions';
import { test } from '../fixtures';

test('family settings', async ({ page, captureScreenshot, setFaults }) => {
  await openScenario(page);
  await openSettings(page);
  await captureScreenshot('settings-typical');

  await getVisibleText(page, /never goes online/).scrollIntoViewIfNeeded();
  await captureScreenshot('settings-about');

  await pressButton(page, 'Family name');
  await captureScreenshot('family-settings-typical');

  await fillField(page, 'Family name', '');
  await pressButton(page, 'Save');
  await captureScreenshot('family-settings-error');

  await pressButton(page, 'Back');
  await captureScreenshot('family-settings-discard');

  await pressButton(page, 'Leave');
  await pressButton(page, 'Week starts on');
  await captureScreenshot('week-start-typical');

  await setFaults(['databaseWrite']);
  await selectOption(page, 'Monday');
  await captureScreenshot('week-start-error');
});

test('changing the PIN and erasing', async ({ page, captureScreenshot, setFaults }) => {
  await openScenario(page);
  await openSettings(page);
  await pressButton(page, 'Change PIN');
  await captureScreenshot('change-pin-current');

  await enterPin(page);
  await captureScreenshot('change-pin-new');

  await pressButton(page, 'Back');
  await pressButton(page, 'Erase all data');
  await captureScreenshot('erase-typical');

  await pressButton(page, 'Erase everything');
  await captureScreenshot('erase-pin');

  await setFaults(['databaseWrite']);
  await enterPin(page);
  await page.getByRole('alert').waitFor();
  await captureScreenshot('erase-error');
});

test('importing a backup', async ({ page, captureScreenshot }) => {
  await openScenario(page, 'first-day');
  await openSettings(page);
  await pressButton(page, 'Import backup');
  await chooseFile(page, { name: 'recipes.json', mimeType: 'application/json', buffer: Buffer.from('{}') });
  await page.getByRole('alert').waitFor();
  await captureScreenshot('import-error');

  await chooseFile(page, 'test/fixtures/backup-v1.json');
  await getControl(page, 'button', 'Replace with this backup').waitFor();
  await captureScreenshot('import-typical');

  await pressButton(page, 'Replace with this backup');
  await captureScreenshot('import-pin');
});

test('exporting an extreme family', async ({ page, captureScreenshot }) => {
  await openScenario(page, 'extreme');
  await openSettings(page);
  await captureScreenshot('settings-extreme');

  await pressButton(page, 'Erase all data');
  await captureScreenshot('erase-extreme');

  await pressButton(page, 'Close');
  await pressButton(page, 'Export backup');
  await captureScreenshot('export-typical');

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share backup file');
  const download = await downloadPromise;
  await captureScreenshot('export-confirmation');

  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('The file could not be created');
    };
  });
  await pressButton(page, 'Not yet');
  await pressButton(page, 'Share backup file');
  await page.getByRole('alert').waitFor();
  await captureScreenshot('export-error');

  await pressButton(page, 'Close');
  await pressButton(page, 'Import backup');
  await chooseFile(page, await download.path());
  await getControl(page, 'button', 'Replace with this backup').waitFor();
  await captureScreenshot('import-extreme');
});
