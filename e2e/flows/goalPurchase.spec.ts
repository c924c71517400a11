import {
  fillField,
  getControl,
  getVisibleText,
  openParentDashboard,
  openScenario,
  pressButton,
  selectOption,
  selectTab,
} from '../actions';
import { expect, test } from '../fixtures';

test('a child creates a goal and a parent approves its purchase', async ({ page, checkAccessibility }) => {
  await openScenario(page, 'first-day');
  await pressButton(page, 'Mia');
  await checkAccessibility();

  await selectTab(page, 'Money');
  await pressButton(page, 'Add a goal');
  await fillField(page, "I'm saving for", 'Puzzle');
  await fillField(page, 'Price', '7.50');
  await selectOption(page, '🧩');
  await checkAccessibility();
  await pressButton(page, 'Save');

  await pressButton(page, 'Ask to buy Puzzle');
  await expect(getVisibleText(page, 'Waiting for a parent to answer')).toBeVisible();
  await checkAccessibility();

  await pressButton(page, 'Switch');
  await openParentDashboard(page);
  await pressButton(page, /Review Invoices/);
  await pressButton(page, 'Approve Puzzle for Mia');
  await pressButton(page, 'Withdraw $7.50');
  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Switch');
  await pressButton(page, 'Mia');
  await selectTab(page, 'Money');
  await expect(getVisibleText(page, '$2.50')).toBeVisible();
  await expect(getControl(page, 'button', 'Puzzle, −$7.50')).toBeVisible();
  await expect(getVisibleText(page, 'Puzzle is yours!')).toBeVisible();
});
