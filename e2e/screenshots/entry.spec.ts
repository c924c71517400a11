import { FAULT_MESSAGE_PREFIX } from '../../dev/faults';
import {
  chooseFile,
  createPin,
  enterPin,
  enterWrongPins,
  fillField,
  getControl,
  openScenario,
  pressButton,
  selectOption,
} from '../actions';
import { test } from '../fixtures';

test('first run', async ({ page, captureScreenshot, setFaults }) => {
  await page.goto('/');
  await getControl(page, 'button', 'Continue').waitFor();
  await captureScreenshot('welcome-empty');

  await selectOption(page, 'Other');
  await pressButton(page, 'Continue');
  await captureScreenshot('welcome-error');

  await fillField(page, 'Family name', 'The Featherstonehaugh-Okonkwos');
  await fillField(page, 'Your symbol', 'CHF');
  await captureScreenshot('welcome-extreme');

  await pressButton(page, 'Continue');
  await captureScreenshot('create-pin-empty');

  await enterPin(page, '123456');
  await pressButton(page, 'Continue');
  await enterPin(page, '123');
  await captureScreenshot('create-pin-confirmation');

  await enterPin(page, '000');
  await captureScreenshot('create-pin-mismatch');

  await setFaults(['secureStore']);
  await createPin(page);
  await captureScreenshot('create-pin-error');
});

test('restoring a backup', async ({ page, captureScreenshot }) => {
  await page.goto('/');
  await pressButton(page, 'Restore a backup');
  await captureScreenshot('restore-empty');

  await chooseFile(page, 'test/fixtures/backup-v1.json');
  await getControl(page, 'button', 'Restore this backup').waitFor();
  await captureScreenshot('restore-typical');
});

test('a typical family', async ({ page, captureScreenshot, setFaults }) => {
  await openScenario(page);
  await captureScreenshot('profile-picker-typical');

  await pressButton(page, 'Parent');
  await captureScreenshot('pin-prompt-empty');

  await enterWrongPins(page, 1);
  await captureScreenshot('pin-prompt-wrong');

  // A running countdown would keep consecutive frames from matching.
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await enterWrongPins(page, 4);
  await captureScreenshot('pin-prompt-locked');

  await pressButton(page, 'Forgot PIN');
  await captureScreenshot('forgot-pin-typical');

  await setFaults(['databaseWrite']);
  await fillField(page, 'Type “RESET” to confirm', 'RESET');
  await pressButton(page, 'Erase everything and reset');
  await page.getByRole('alert').waitFor();
  await captureScreenshot('forgot-pin-error');
});

for (const [scenarioName, state] of [
  ['no-children', 'empty'],
  ['extreme', 'extreme'],
]) {
  test(`an ${state} family`, async ({ page, captureScreenshot }) => {
    await openScenario(page, scenarioName);
    await captureScreenshot(`profile-picker-${state}`);

    await pressButton(page, 'Parent');
    await pressButton(page, 'Forgot PIN');
    await captureScreenshot(`forgot-pin-${state}`);
  });
}

test('device failures', async ({ page, captureScreenshot, setFaults }) => {
  await openScenario(page, 'first-day');
  await setFaults(['secureStore']);
  await pressButton(page, 'Parent');
  await captureScreenshot('pin-prompt-error');

  await page.evaluate(() => localStorage.removeItem('centling.secureStore.parentSecret'));
  await setFaults([]);
  await pressButton(page, 'Try again');
  await captureScreenshot('replace-pin-empty');

  await setFaults(['databaseOpen']);
  await page.reload();
  await getControl(page, 'button', 'Try again').waitFor();
  await captureScreenshot('failure-database');
});

test('a render error', async ({ page, captureScreenshot }) => {
  await openScenario(page, 'first-day');
  await page.evaluate((message) => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error(message);
      },
    });
  }, `${FAULT_MESSAGE_PREFIX}: number formatting`);

  await pressButton(page, 'Mia');
  await getControl(page, 'button', 'Try again').waitFor();
  await captureScreenshot('failure-render');
});
