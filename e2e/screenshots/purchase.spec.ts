import { openParentDashboard, openScenario, pressButton, selectTab } from '../actions';
import { test } from '../fixtures';

test('approved purchase', async ({ page, captureScreenshot }) => {
  await openScenario(page);
  await pressButton(page, 'Leo');
  await pressButton(page, 'Nice!');
  await selectTab(page, 'Money');
  await pressButton(page, 'Ask to buy Soccer ball');
  await pressButton(page, 'Switch');

  await openParentDashboard(page);
  await pressButton(page, 'Review Invoices');
  await page.getByText('Tidy bedroom').scrollIntoViewIfNeeded();
  await captureScreenshot('review-purchase-typical');
  await pressButton(page, 'Approve Soccer ball for Leo');
  await captureScreenshot('approve-purchase-typical');
  await pressButton(page, 'Withdraw $25.00');
  await pressButton(page, 'Back');
  await pressButton(page, 'Switch');

  await pressButton(page, 'Leo');
  await selectTab(page, 'Money');
  await captureScreenshot('money-goal-purchased');
});
