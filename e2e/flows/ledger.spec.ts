import { readFile } from 'node:fs/promises';

import { fillField, getControl, openScenario, pressButton } from '../actions';
import { expect, test } from '../fixtures';
import { enterAmount, openChildDetail } from '../ledgerActions';

test('a parent records a deposit, voids it and shares the ledger', async ({ page, checkAccessibility }) => {
  await openScenario(page, 'first-day');
  await openChildDetail(page, 'Zoe');
  await checkAccessibility();

  await pressButton(page, /^Deposit$/);
  await enterAmount(page, '4.35');
  await fillField(page, 'Note', 'Tooth fairy');
  await checkAccessibility();
  await pressButton(page, /^Deposit$/);

  await pressButton(page, 'Tooth fairy, +$4.35');
  await checkAccessibility();
  await pressButton(page, 'Void this transaction');
  await checkAccessibility();
  await pressButton(page, 'Void it');

  await pressButton(page, 'Statement for January 2027');
  await checkAccessibility();
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share the whole ledger as CSV');
  const download = await downloadPromise;

  const csvText = await readFile(await download.path(), 'utf8');
  expect(csvText.split('\r\n').slice(1)).toEqual([
    '2027-01-09,Deposit,Deposit,5.00,5.00',
    '2027-01-09,Deposit,Tooth fairy,4.35,9.35',
    '2027-01-09,Void,Tooth fairy,-4.35,5.00',
  ]);
});

test('scrolling loads every month back to the starting balance', async ({ page, checkAccessibility }) => {
  await openScenario(page);
  await openChildDetail(page, 'Leo');

  await expect(async () => {
    await page.getByRole('button').last().scrollIntoViewIfNeeded();
    await expect(getControl(page, 'button', 'Deposit, +$10.00, Sep 11, 2026')).toBeVisible({ timeout: 500 });
  }).toPass();

  await pressButton(page, 'Interest');
  await expect(page.getByRole('dialog')).toContainText('September 2026');
  await checkAccessibility();
});
