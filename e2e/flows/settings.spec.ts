import { fillField, getControl, openScenario, openSettings, pressButton, selectOption } from '../actions';
import { expect, test } from '../fixtures';

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'first-day');
  await openSettings(page);
});

test('renames the family', async ({ page, checkAccessibility }) => {
  await checkAccessibility();
  await pressButton(page, 'Family name');
  await fillField(page, 'Family name', 'The Okafors');
  await checkAccessibility();
  await pressButton(page, 'Save');

  await expect(getControl(page, 'button', 'Family name')).toHaveAccessibleName('Family name, The Okafors');
});

test('changes the first day of the week', async ({ page, checkAccessibility }) => {
  await pressButton(page, 'Week starts on');
  await checkAccessibility();
  await selectOption(page, 'Monday');

  await expect(getControl(page, 'button', 'Week starts on')).toHaveAccessibleName('Week starts on, Monday');
});

test('applies the dark appearance', async ({ page, checkAccessibility }) => {
  await selectOption(page, 'Dark');

  await expect(getControl(page, 'heading', 'Settings')).toHaveCSS('color', 'rgb(245, 245, 245)');
  await checkAccessibility();
});
