import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, getControl, pressButton, waitUntilIdle } from '@test/appDriver';
import { addChild, createTestFamily, listLedgerRows } from '@test/builders';
import { failDatabaseWrites } from '@test/databaseFailures';
import type { TestPlatformOptions } from '@test/fakes/platform';
import { enterAmount, launchChildDetail, listLedgerRowNames } from '@test/ledgerDriver';

async function openSheet(action: 'Deposit' | 'Withdraw', startingBalanceCents = 0, options?: TestPlatformOptions) {
  const family = await createTestFamily(options);
  const childId = addChild(family.context, { startingBalanceCents });
  await launchChildDetail(family.platform);
  await pressButton(action);
  return { ...family, childId };
}

it('adds a deposit with its note to the ledger', async () => {
  await openSheet('Deposit');

  await enterAmount('4.35');
  await fillField('Note', 'Tooth fairy');
  await pressButton('Deposit');

  expect(listLedgerRowNames()).toEqual(['Tooth fairy, +$4.35, Deposit · Today']);
});

it('withdraws the whole balance', async () => {
  await openSheet('Withdraw', 500);

  await enterAmount('5');
  await pressButton('Withdraw');

  expect(listLedgerRowNames()).toEqual(['Withdrawal, −$5.00, Today', 'Deposit, +$5.00, Today']);
});

it('records one transaction when the button is tapped twice', async () => {
  const { context, childId } = await openSheet('Deposit');
  await enterAmount('4');
  const submitButton = getControl('button', 'Deposit');

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await waitUntilIdle();

  expect(listLedgerRows(context, childId)).toEqual([['2027-01-04', 'deposit', 400]]);
});

it('disables the button for an amount of zero', async () => {
  await openSheet('Deposit');

  await enterAmount('0.0');

  expect(getControl('button', 'Deposit')).toBeDisabled();
});

it('shows the typed amount with the decimal comma of the locale', async () => {
  await openSheet('Deposit', 0, { locale: { languageTag: 'de-DE', decimalSeparator: ',' } });

  await enterAmount('3.75');

  expect(screen.getByLabelText('Amount, 3,75 $')).toBeOnTheScreen();
});

it('asks before closing with a typed amount', async () => {
  await openSheet('Deposit');
  await enterAmount('4');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

describe('after a failed write', () => {
  async function submitFailingDeposit() {
    const { platform } = await openSheet('Deposit');
    await enterAmount('4');
    await fillField('Note', 'Tooth fairy');
    failDatabaseWrites(platform.database);
    await pressButton('Deposit');
    return platform;
  }

  it('shows the failure', async () => {
    await submitFailingDeposit();

    expect(screen.getByRole('alert', { name: "Couldn't save, try again" })).toBeOnTheScreen();
  });

  it('saves the same amount and note on the next attempt', async () => {
    const { database } = await submitFailingDeposit();
    database.setStatementHook(null);

    await pressButton('Deposit');

    expect(listLedgerRowNames()).toEqual(['Tooth fairy, +$4.00, Deposit · Today']);
  });
});
