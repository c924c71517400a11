import {
  enterPin,
  fillField,
  getControl,
  getVisibleText,
  openParentDashboard,
  openScenario,
  pressButton,
  scrollToText,
  selectOption,
} from '../actions';
import { test } from '../fixtures';
import { enterAmount, openChildDetail } from '../ledgerActions';

const LONGEST_NAME = 'Maximiliana Wilhelmina Theresa';

test('dashboard', async ({ page, captureScreenshot }) => {
  const statesByScenario = { family: 'typical', 'no-children': 'empty', 'first-day': 'first-day', notices: 'notices' };
  for (const [scenarioName, state] of Object.entries(statesByScenario)) {
    await openScenario(page, scenarioName);
    await openParentDashboard(page);
    await captureScreenshot(`dashboard-${state}`);
  }
});

test('child editor', async ({ page, captureScreenshot, setFaults }) => {
  await openScenario(page, 'first-day');
  await openParentDashboard(page);
  await pressButton(page, 'Add Child');
  await captureScreenshot('add-child-empty');

  await fillField(page, 'Starting balance', '1,234');
  await fillField(page, 'Interest rate', '120');
  await selectOption(page, 'Monthly');
  await selectOption(page, '15');
  await pressButton(page, 'Save');
  await captureScreenshot('add-child-invalid-name');
  await fillField(page, 'Name', 'Sam');
  await pressButton(page, 'Save');
  await captureScreenshot('add-child-invalid-amounts');

  await fillField(page, 'Starting balance', '25');
  await fillField(page, 'Interest rate', '12');
  await fillField(page, 'Allowance amount', '8');
  await scrollToText(page, /^Next allowance/);
  await captureScreenshot('add-child-monthly');
  await setFaults(['databaseWrite']);
  await pressButton(page, 'Save');
  await captureScreenshot('add-child-error');
  await pressButton(page, 'Back');
  await captureScreenshot('add-child-discard');
  await pressButton(page, 'Leave');

  await pressButton(page, 'Leo');
  await captureScreenshot('child-detail-empty');
  await pressButton(page, 'Edit');
  await captureScreenshot('edit-child-typical');
  await scrollToText(page, 'Delete Leo');
  await captureScreenshot('edit-child-weekly');
  await pressButton(page, 'Delete Leo');
  await captureScreenshot('delete-child-typical');
  await pressButton(page, 'Delete for good');
  await captureScreenshot('delete-child-pin');
  await enterPin(page);
  await getVisibleText(page, "Couldn't save, try again").waitFor();
  await captureScreenshot('delete-child-error');
});

test('ledger and statement', async ({ page, captureScreenshot }) => {
  await openScenario(page);
  await openChildDetail(page, 'Mia');
  await captureScreenshot('child-detail-typical');
  await scrollToText(page, 'January 2027');
  await captureScreenshot('child-detail-ledger');

  await page
    .getByRole('button', { name: /^Interest, .* 31 days/ })
    .first()
    .click();
  await captureScreenshot('interest-days-typical');
  await pressButton(page, 'Close');
  await pressButton(page, 'Load dishwasher, +$1.50, Chore · Fri, Jan 1');
  await captureScreenshot('transaction-payment');
  await pressButton(page, 'Close');
  await pressButton(page, 'From Grandma');
  await captureScreenshot('transaction-typical');
  await pressButton(page, 'Void this transaction');
  await captureScreenshot('void-typical');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await pressButton(page, 'Statement for December 2026');
  await captureScreenshot('statement-typical');
});

test('deposits, withdrawals and voids', async ({ page, captureScreenshot, setFaults }) => {
  await openScenario(page, 'first-day');
  await openChildDetail(page, 'Zoe');
  await pressButton(page, /^Deposit$/);
  await captureScreenshot('deposit-empty');
  await enterAmount(page, '20');
  await fillField(page, 'Note', 'Birthday money');
  await captureScreenshot('deposit-typical');
  await setFaults(['databaseWrite']);
  await pressButton(page, /^Deposit$/);
  await captureScreenshot('deposit-error');
  await setFaults([]);
  await pressButton(page, /^Deposit$/);

  await pressButton(page, 'Withdraw');
  await enterAmount(page, '150');
  await getVisibleText(page, /^Deposited/).waitFor({ state: 'hidden' });
  await captureScreenshot('withdraw-overdrawn');
  await pressButton(page, 'Delete last digit');
  await pressButton(page, 'Withdraw');

  await pressButton(page, 'Birthday money');
  await pressButton(page, 'Void this transaction');
  await pressButton(page, 'Void it');
  await getVisibleText(page, /^Withdrew/).waitFor({ state: 'hidden' });
  await captureScreenshot('void-error');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  for (const rowName of ['Withdrawal', 'Birthday money']) {
    await pressButton(page, rowName);
    await pressButton(page, 'Void this transaction');
    await pressButton(page, 'Void it');
  }
  await getVisibleText(page, 'Transaction voided').waitFor({ state: 'hidden' });
  await scrollToText(page, 'January 2027');
  await captureScreenshot('child-detail-voids');
  await pressButton(page, /^Birthday money, .*Voided ·/);
  await captureScreenshot('transaction-voided');
  await pressButton(page, 'Close');
  await pressButton(page, 'Statement for January 2027');
  await captureScreenshot('statement-voids');
});

test('a month without transactions', async ({ page, captureScreenshot }) => {
  await openScenario(page, 'first-day');
  await page.clock.setSystemTime(new Date('2027-02-09T10:00:00-05:00'));
  await page.goto('/');
  await openChildDetail(page, 'Zoe');
  await pressButton(page, 'Statement for January 2027');
  await pressButton(page, 'Next month');
  await captureScreenshot('statement-empty');
});

test('longest texts and largest amounts', async ({ page, captureScreenshot }) => {
  await openScenario(page, 'extreme');
  await openParentDashboard(page);
  await captureScreenshot('dashboard-extreme');
  await scrollToText(page, 'Children');
  await captureScreenshot('dashboard-extreme-children');

  await pressButton(page, LONGEST_NAME);
  await captureScreenshot('child-detail-extreme');
  await pressButton(page, /^Deposit$/);
  await enterAmount(page, '99999999.99');
  await captureScreenshot('deposit-extreme');
  await pressButton(page, 'Close');
  await pressButton(page, 'Leave');

  await scrollToText(page, 'January 2027');
  await captureScreenshot('child-detail-extreme-ledger');
  await pressButton(page, /Deposit · /);
  await captureScreenshot('transaction-extreme');
  await pressButton(page, 'Void this transaction');
  await captureScreenshot('void-extreme');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Statement for January 2027');
  await captureScreenshot('statement-extreme');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit');
  await getControl(page, 'button', `Delete ${LONGEST_NAME}`).scrollIntoViewIfNeeded();
  await captureScreenshot('edit-child-extreme');
  await pressButton(page, `Delete ${LONGEST_NAME}`);
  await captureScreenshot('delete-child-extreme');
});
