import { screen } from '@testing-library/react-native';

import { voidTransaction } from '@/services/ledger';
import { getControl, launchChildHome, pressButton, queryControl } from '@test/appDriver';
import { addChild, addTransaction, createTestFamily, openAppOn } from '@test/builders';
import { launchChildDetail } from '@test/ledgerDriver';

/** January has deposits of 10.00 and 3.00 and a withdrawal of 4.00. The last two are voided in March. */
async function openMarchStatement() {
  const family = await createTestFamily();
  const { context, platform } = family;
  const childId = addChild(context, { startingBalanceCents: 1000 });
  const transactionIds = [addTransaction(context, childId, 300), addTransaction(context, childId, -400, '=2+3')];
  openAppOn(family, '2027-03-01');
  transactionIds.forEach((transactionId) => voidTransaction(context, transactionId));
  await launchChildDetail(platform);
  await pressButton('Statement for March 2027');
  return platform;
}

function expectRows(...rowNames: string[]) {
  rowNames.forEach((name) => expect(screen.getByRole('group', { name })).toBeOnTheScreen());
}

it('reconciles the opening and closing balances in a month with voids', async () => {
  await openMarchStatement();

  expectRows('Started with, $9.00', 'Money in, +$4.00', 'Money out, −$3.00', 'Balance now, $10.00');
});

it('explains the voids in money in and money out', async () => {
  await openMarchStatement();

  expect(screen.getByText(/Money in includes \$4\.00 given back from voided withdrawals/)).toBeOnTheScreen();
  expect(screen.getByText(/Money out includes \$3\.00 of voided deposits/)).toBeOnTheScreen();
});

it('omits the share saved in a month with voids', async () => {
  await openMarchStatement();

  expect(screen.queryByText('Of money in was saved')).toBeNull();
});

it('shows the share saved in a month without voids', async () => {
  const { platform, context } = await createTestFamily();
  addTransaction(context, addChild(context, { startingBalanceCents: 1000 }), -250);
  await launchChildDetail(platform);

  await pressButton('Statement for January 2027');

  expect(screen.getByText('75%')).toBeOnTheScreen();
});

it('carries the balance through a month without transactions', async () => {
  await openMarchStatement();

  await pressButton('Previous month');

  expectRows('Started with, $9.00', 'Money in, $0.00', 'Money out, $0.00', 'Ended with, $9.00');
});

it('leaves a past month unchanged by later voids', async () => {
  await openMarchStatement();

  await pressButton('Previous month');
  await pressButton('Previous month');

  expectRows('Deposits, $13.00', 'Money in, +$13.00', 'Money out, −$4.00', 'Ended with, $9.00');
});

it('offers no month before the first transaction or after today', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context, { startingBalanceCents: 1000 });
  await launchChildDetail(platform);

  await pressButton('Statement for January 2027');

  expect(getControl('button', 'Previous month')).toBeDisabled();
  expect(getControl('button', 'Next month')).toBeDisabled();
});

it('shares the whole ledger as CSV, with a formula as text and amounts as numbers', async () => {
  const { files } = await openMarchStatement();

  await pressButton('Share the whole ledger as CSV');

  expect(files.sharedFiles[0]?.text.split('\r\n')).toEqual([
    '\uFEFFDate,Type,Description,Amount,Balance',
    '2027-01-04,Deposit,Deposit,10.00,10.00',
    '2027-01-04,Deposit,Deposit,3.00,13.00',
    "2027-01-04,Withdrawal,'=2+3,-4.00,9.00",
    '2027-03-01,Void,Void,-3.00,6.00',
    "2027-03-01,Void,'=2+3,4.00,10.00",
  ]);
});

it('shows a failure to share', async () => {
  const { files } = await openMarchStatement();
  jest.spyOn(files, 'shareFile').mockRejectedValue(new Error('No space left on device'));

  await pressButton('Share the whole ledger as CSV');

  expect(screen.getByText("Couldn't share the file, try again")).toBeOnTheScreen();
});

it('is read-only for a child', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context, { startingBalanceCents: 1000 });
  await launchChildHome(platform, 'Money');

  await pressButton('Statement for January 2027');

  expectRows('Balance now, $10.00');
  expect(queryControl('button', 'Share the whole ledger as CSV')).toBeNull();
});
