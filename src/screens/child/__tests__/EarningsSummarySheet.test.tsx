import { fireEvent, screen } from '@testing-library/react-native';

import { approveInvoice } from '@/services/claims';
import {
  changeAppState,
  getControl,
  launchApp,
  launchChildHome,
  pressButton,
  queryControl,
  waitUntilIdle,
} from '@test/appDriver';
import { addChild, addInvoice, addTransaction, buildMondayAllowance, createTestFamily } from '@test/builders';

const TITLE = 'Since your last visit';

it('totals a payment and the interest since the last visit', async () => {
  const { platform, context, clock } = await createTestFamily();
  const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
  clock.advanceDays(1);
  approveInvoice(context, addInvoice(context, childId, { rewardCents: 250 }).claimId);
  await launchApp(platform);

  await pressButton('Mia');

  expect(screen.getByText('+$3.50')).toBeOnTheScreen();
});

it('groups several payments of one type', async () => {
  const { platform, context, clock } = await createTestFamily();
  addChild(context, buildMondayAllowance(300));
  clock.advanceDays(21);
  await launchApp(platform);

  await pressButton('Mia');

  expect(screen.getByLabelText('Allowance, +$9.00, 3 payments')).toBeOnTheScreen();
});

it('appears once', async () => {
  const { platform, context } = await createTestFamily();
  addTransaction(context, addChild(context), 400);
  await launchChildHome(platform);
  await pressButton('Nice!');

  await pressButton('Switch');
  await pressButton('Mia');

  expect(queryControl('heading', TITLE)).not.toBeOnTheScreen();
});

it('does not appear for interest alone', async () => {
  const { platform, context, clock } = await createTestFamily();
  addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
  clock.advanceDays(3);
  await launchApp(platform);

  await pressButton('Mia');

  expect(queryControl('heading', TITLE)).not.toBeOnTheScreen();
});

it('appears when the allowance arrives on a profile that was left open', async () => {
  const { platform, context, clock } = await createTestFamily();
  addChild(context, buildMondayAllowance(300));
  await launchChildHome(platform);

  clock.advanceDays(7);
  await changeAppState('active');

  expect(screen.getByLabelText('Allowance, +$3.00, Today')).toBeOnTheScreen();
});

it('does not open over Profile Picker when the child leaves before it is ready', async () => {
  const { platform, context } = await createTestFamily();
  addTransaction(context, addChild(context), 400);
  await launchApp(platform);

  fireEvent.press(getControl('button', 'Mia'));
  fireEvent.press(getControl('button', 'Switch'));
  await waitUntilIdle();

  expect(queryControl('heading', TITLE)).not.toBeOnTheScreen();
});
