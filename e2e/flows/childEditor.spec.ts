import {
  enterPin,
  fillField,
  getControl,
  getVisibleText,
  openParentDashboard,
  openScenario,
  pressButton,
  selectOption,
} from '../actions';
import { expect, test } from '../fixtures';

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'no-children');
  await openParentDashboard(page);
  await pressButton(page, 'Add Child');
});

test('a parent adds, edits and deletes a child', async ({ page, checkAccessibility }) => {
  await fillField(page, 'Name', 'Sam');
  await fillField(page, 'Starting balance', '12,50');
  await selectOption(page, 'Monthly');
  await fillField(page, 'Allowance amount', '3');
  await checkAccessibility();
  await pressButton(page, 'Save');
  await checkAccessibility();

  await pressButton(page, 'Sam, $12.50');
  await pressButton(page, 'Edit');
  await selectOption(page, 'Weekly');
  await selectOption(page, 'Friday');
  await checkAccessibility();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, '10% a year · $3.00 every Friday')).toBeVisible();

  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete Sam');
  await checkAccessibility();
  await pressButton(page, 'Delete for good');
  await enterPin(page);
  await expect(getControl(page, 'heading', 'No children yet')).toBeVisible();
});

test('saving scrolls to an invalid field that is out of view', async ({ page }) => {
  await selectOption(page, 'Monthly');
  await fillField(page, 'Allowance amount', '3');
  await selectOption(page, '28');
  await expect(getControl(page, 'textbox', 'Name')).not.toBeInViewport();

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Type a name')).toBeInViewport();
});
