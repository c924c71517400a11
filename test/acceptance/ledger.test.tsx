import { screen } from '@testing-library/react-native';

import { getChild } from '@/services/children';

import { pressButton } from '../appDriver';
import { addChild, addTransaction, buildMondayAllowance, createTestFamily } from '../builders';
import { enterAmount, launchChildDetail, listLedgerRowNames, voidLedgerRow } from '../ledgerDriver';

it('check 3: blocks a withdrawal of 6.00 from a balance of 5.00', async () => {
  const { platform, context } = await createTestFamily();
  const childId = addChild(context, { startingBalanceCents: 500 });
  await launchChildDetail(platform);

  await pressButton('Withdraw');
  await enterAmount('6.00');
  await pressButton('Withdraw');

  expect(screen.getByRole('alert', { name: 'Only 5.00 available' })).toBeOnTheScreen();
  expect(getChild(context, childId).balanceCents).toBe(500);
});

it('check 8: pays a weekly allowance for the three Mondays on which the app stayed closed', async () => {
  const { platform, context, clock } = await createTestFamily();
  addChild(context, buildMondayAllowance(300));
  clock.setNow(new Date('2027-01-27T12:00:00'));

  await launchChildDetail(platform);

  expect(listLedgerRowNames()).toEqual([
    'Allowance, +$3.00, Mon, Jan 25',
    'Allowance, +$3.00, Mon, Jan 18',
    'Allowance, +$3.00, Mon, Jan 11',
  ]);
  expect(screen.getByText('$9.00')).toBeOnTheScreen();
});

it('check 11: adds a void for a manual deposit and keeps the original, marked voided', async () => {
  const { platform, context } = await createTestFamily();
  addTransaction(context, addChild(context), 400);
  await launchChildDetail(platform);

  await voidLedgerRow('Deposit, +$4.00');

  expect(listLedgerRowNames()).toEqual(['Void, −$4.00, Today', 'Deposit, +$4.00, Voided · Today']);
});
