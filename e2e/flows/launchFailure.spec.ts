import { getControl, openScenario, pressButton } from '../actions';
import { expect, test } from '../fixtures';

test('keeps the data when the database opens only on retry', async ({ page, checkAccessibility, setFaults }) => {
  await openScenario(page, 'first-day');
  await setFaults(['databaseOpen']);
  await page.reload();
  await expect(getControl(page, 'heading', "Couldn't open your savings")).toBeVisible();
  await checkAccessibility();

  await setFaults([]);
  await pressButton(page, 'Try again');

  await expect(getControl(page, 'button', 'Mia')).toHaveAccessibleName('Mia, $10.00');
});
