import {
  createPin,
  fillField,
  getControl,
  getVisibleText,
  openParentDashboard,
  pressButton,
  selectTab,
} from '../actions';
import { expect, test } from '../fixtures';

test('goes from first run to a paid chore that earns interest', async ({ page, checkAccessibility }) => {
  test.slow();

  await test.step('the parent creates the family and its first child', async () => {
    await page.goto('/');
    await fillField(page, 'Family name', 'The Riveras');
    await checkAccessibility();
    await pressButton(page, 'Continue');
    await checkAccessibility();
    await createPin(page);
    await fillField(page, 'Name', 'Mia');
    await fillField(page, 'Interest rate', '36.5');
    await fillField(page, 'Starting balance', '97.50');
    await pressButton(page, 'Save');

    await expect(getControl(page, 'button', 'Mia')).toHaveAccessibleName('Mia, $97.50');
    await checkAccessibility();
  });

  await test.step('the parent posts a chore', async () => {
    await openParentDashboard(page);
    await pressButton(page, 'Chores');
    await pressButton(page, 'New chore');
    await fillField(page, 'Title', 'Wash the car');
    await fillField(page, 'Reward', '2.50');
    await pressButton(page, 'Save');
    await expect(getControl(page, 'heading', 'Chores')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Switch');
  });

  await test.step('the child claims it and sends an invoice', async () => {
    await pressButton(page, 'Mia');
    await pressButton(page, 'Claim Wash the car');
    await pressButton(page, "I'll do it!");
    await selectTab(page, 'My Work');
    await pressButton(page, "I'm done – send invoice");
    await pressButton(page, 'Send invoice');
    await pressButton(page, 'Switch');
  });

  await test.step('the parent approves the invoice', async () => {
    await openParentDashboard(page);
    await pressButton(page, 'Review Invoices');
    await pressButton(page, /^Approve Wash the car/);

    await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  });

  await test.step('the payment survives a restart', async () => {
    await page.reload();
    await pressButton(page, 'Mia, $100.00');
    await pressButton(page, 'Nice!');
    await selectTab(page, 'Money');

    await expect(getControl(page, 'button', 'Wash the car, +$2.50')).toBeVisible();
  });

  await test.step("the next day's launch posts interest", async () => {
    await page.clock.setSystemTime(new Date('2027-01-10T08:00:00-05:00'));
    await page.reload();
    await pressButton(page, 'Mia, $100.10');

    await expect(getVisibleText(page, 'Today you earned $0.10 in interest')).toBeVisible();
  });
});
