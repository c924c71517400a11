import { screen } from '@testing-library/react-native';

import { getChild } from '@/services/children';
import { approveInvoice } from '@/services/claims';
import { voidTransaction } from '@/services/ledger';
import { launchChildHome, pressButton, queryControl } from '@test/appDriver';
import { addChild, addInvoice, addTransaction, createTestFamily, openAppOn } from '@test/builders';
import { launchChildDetail, voidLedgerRow } from '@test/ledgerDriver';

it('names the child and the amount before a void, and says that interest stays', async () => {
  const { platform, context } = await createTestFamily();
  addTransaction(context, addChild(context), 400, 'Gift');
  await launchChildDetail(platform);

  await pressButton('Gift');
  await pressButton('Void this transaction');

  expect(screen.getByText(/^\$4\.00 comes out of Mia's balance today\. The interest .* stays/)).toBeOnTheScreen();
});

it('returns the money of a voided withdrawal', async () => {
  const { platform, context } = await createTestFamily();
  const childId = addChild(context, { startingBalanceCents: 1000 });
  addTransaction(context, childId, -600, 'Comic');
  await launchChildDetail(platform);

  await voidLedgerRow('Comic');

  expect(getChild(context, childId).balanceCents).toBe(1000);
});

it('refuses a void that would overdraw', async () => {
  const { platform, context } = await createTestFamily();
  const childId = addChild(context);
  addTransaction(context, childId, 2000, 'Gift');
  addTransaction(context, childId, -1500);
  await launchChildDetail(platform);

  await voidLedgerRow('Gift');

  expect(screen.getByRole('alert', { name: 'Only 5.00 available' })).toBeOnTheScreen();
});

it('tells the parent how to undo a chore payment', async () => {
  const { platform, context } = await createTestFamily();
  approveInvoice(context, addInvoice(context, addChild(context)).claimId);
  await launchChildDetail(platform);

  await pressButton('Walk the dog');

  expect(screen.getByText('An approved payment is final. To undo it, make a withdrawal.')).toBeOnTheScreen();
  expect(queryControl('button', 'Void this transaction')).toBeNull();
});

it('is read-only for a child', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context, { startingBalanceCents: 400 });
  await launchChildHome(platform, 'Money');

  await pressButton('Deposit');

  expect(screen.getByRole('group', { name: 'Date, Jan 4, 2027' })).toBeOnTheScreen();
  expect(queryControl('button', 'Void this transaction')).toBeNull();
});

describe('a deposit that was voided two days later', () => {
  beforeEach(async () => {
    const family = await createTestFamily();
    const transactionId = addTransaction(family.context, addChild(family.context), 400);
    openAppOn(family, '2027-01-06');
    voidTransaction(family.context, transactionId);
    await launchChildDetail(family.platform);
  });

  it('shows the date of the void', async () => {
    await pressButton('Deposit, +$4.00');

    expect(screen.getByRole('group', { name: 'Voided, Jan 6, 2027' })).toBeOnTheScreen();
  });

  it.each(['Deposit, +$4.00', 'Void, −$4.00'])('offers no further void on the row "%s"', async (rowName) => {
    await pressButton(rowName);

    expect(queryControl('button', 'Void this transaction')).toBeNull();
  });
});
