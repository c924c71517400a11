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

test('a parent posts a chore, and a child claims and invoices it', async ({ page, checkAccessibility }) => {
  await openScenario(page, 'first-day');
  await openParentDashboard(page);
  await pressButton(page, 'Chores');
  await pressButton(page, 'New chore');
  await selectOption(page, 'Walk the dog');
  await selectOption(page, 'Weekly');
  await checkAccessibility();
  await pressButton(page, 'Save');
  await expect(getControl(page, 'button', 'Walk the dog, Any child, $1.50')).toBeVisible();
  await checkAccessibility();
  await pressButton(page, 'Walk the dog');
  await checkAccessibility();
  await pressButton(page, 'Close');
  await pressButton(page, 'All chores');
  await checkAccessibility();

  await page.reload();
  await pressButton(page, 'Mia');
  await checkAccessibility();
  await pressButton(page, 'Claim Walk the dog, Today');
  await checkAccessibility();
  await pressButton(page, "I'll do it!");
  await selectTab(page, 'My Work');
  await checkAccessibility();
  await pressButton(page, "I'm done – send invoice");
  await fillField(page, 'Note', 'Twice around');
  await checkAccessibility();
  await pressButton(page, 'Send invoice');

  await expect(getControl(page, 'heading', 'Waiting for a parent')).toBeVisible();
});

test('a parent rejects one invoice and approves the rest together', async ({ page, checkAccessibility }) => {
  await openScenario(page);
  await openParentDashboard(page);
  await pressButton(page, 'Review Invoices');
  await checkAccessibility();

  await pressButton(page, 'Reject Rake leaves for Mia');
  await selectOption(page, 'Missed a spot');
  await checkAccessibility();
  await pressButton(page, 'Reject invoice');
  await pressButton(page, 'Approve all · $4.50');
  await checkAccessibility();
  await pressButton(page, 'Pay $4.50');

  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
});

test('a double tap on Approve does not approve the next invoice', async ({ page }) => {
  await openScenario(page);
  await openParentDashboard(page);
  await pressButton(page, 'Review Invoices');
  const approveButton = getControl(page, 'button', 'Approve Rake leaves for Mia');
  await approveButton.hover();
  // A paused clock keeps the interval between the taps independent of the machine's speed.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(150);
    await expect(approveButton).toBeHidden();
  }
  await page.clock.resume();
  await pressButton(page, /^Approve all/);

  await expect(getControl(page, 'heading', 'Approve 2 invoices?')).toBeVisible();
});
