import { enterPin, enterWrongPins, fillField, getControl, openScenario, pressButton } from '../actions';
import { expect, test } from '../fixtures';

test.beforeEach(({ page }) => openScenario(page, 'first-day'));

test('keeps the lockout across a restart until 60 seconds have passed', async ({ page, checkAccessibility }) => {
  await page.clock.setFixedTime(new Date('2027-01-09T11:00:00-05:00'));
  await pressButton(page, 'Parent');
  await checkAccessibility();
  await enterWrongPins(page, 5);

  await page.reload();
  await pressButton(page, 'Parent');
  await expect(getControl(page, 'heading', 'Too many tries')).toBeVisible();
  await expect(getControl(page, 'button', '1')).toBeDisabled();
  await checkAccessibility();

  await page.clock.setFixedTime(new Date('2027-01-09T11:01:00-05:00'));
  await enterPin(page);
  await expect(getControl(page, 'button', 'Settings')).toBeVisible();
});

test('returns to Welcome after resetting a forgotten PIN', async ({ page, checkAccessibility }) => {
  await pressButton(page, 'Parent');
  await pressButton(page, 'Forgot PIN');
  await fillField(page, 'Type “RESET” to confirm', 'RESET');
  await checkAccessibility();

  await pressButton(page, 'Erase everything and reset');

  await expect(getControl(page, 'heading', 'Welcome to Centling')).toBeVisible();
});

test('shows the keypad once an unreadable secure store recovers', async ({ page, checkAccessibility, setFaults }) => {
  await setFaults(['secureStore']);
  await pressButton(page, 'Parent');
  await checkAccessibility();

  await setFaults([]);
  await pressButton(page, 'Try again');

  await expect(getControl(page, 'heading', 'Enter your PIN')).toBeVisible();
});
