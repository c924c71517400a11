import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_BALANCE_CENTS } from '@/domain/money';
import { createGoal } from '@/services/goals';
import { getControl, pressButton, waitUntilIdle } from '@test/appDriver';
import { addChild, addTransaction, buildMondayAllowance, createTestFamily, openAppOn } from '@test/builders';
import { enterAmount, launchChildDetail, listLedgerRowNames, voidLedgerRow } from '@test/ledgerDriver';

it.each([
  [{ annualRateBasisPoints: 725, ...buildMondayAllowance(500) }, '7.25% a year · $5.00 every Monday'],
  [{ annualRateBasisPoints: 0 }, 'No interest'],
])('summarizes %j as "%s"', async (profile, expected) => {
  const { platform, context } = await createTestFamily();
  addChild(context, profile);

  await launchChildDetail(platform);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says that interest and allowance stop at the maximum balance', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context, { startingBalanceCents: MAX_BALANCE_CENTS });

  await launchChildDetail(platform);

  expect(screen.getByText(/^This is the most a balance can hold/)).toBeOnTheScreen();
});

it("shows the progress of the child's goal", async () => {
  const { platform, context } = await createTestFamily();
  createGoal(context, addChild(context, { startingBalanceCents: 500 }), {
    name: 'Kite',
    emoji: '🪁',
    priceCents: 2000,
  });

  await launchChildDetail(platform);

  expect(screen.getByRole('progressbar', { name: /Kite/ })).toHaveAccessibilityValue({ now: 25 });
});

describe('three days of interest', () => {
  beforeEach(async () => {
    const { platform, context, clock } = await createTestFamily();
    addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
    clock.advanceDays(3);
    await launchChildDetail(platform);
  });

  it('are one row of the ledger', () => {
    expect(listLedgerRowNames()).toEqual(['Interest, +$3.00, Earned on 3 days', 'Deposit, +$1,000.00, Mon, Jan 4']);
  });

  it('open as one row a day', async () => {
    await pressButton('Interest');

    expect(screen.getAllByRole('group', { name: /Jan [456], \+\$1\.00$/ })).toHaveLength(3);
  });
});

describe('a ledger with transactions only in January and April, opened in June', () => {
  async function scrollToEnd() {
    fireEvent(getControl('button', /^Statement for/), 'endReached');
    await waitUntilIdle();
  }

  beforeEach(async () => {
    const family = await createTestFamily();
    const childId = addChild(family.context);
    addTransaction(family.context, childId, 100, 'Tooth fairy');
    openAppOn(family, '2027-04-05');
    addTransaction(family.context, childId, 2000, 'Birthday');
    openAppOn(family, '2027-06-07');
    await launchChildDetail(family.platform);
  });

  it('starts with the newest month that has transactions', () => {
    expect(listLedgerRowNames()).toEqual(['Birthday, +$20.00, Deposit · Mon, Apr 5']);
  });

  it('skips the empty months when scrolled', async () => {
    await scrollToEnd();

    expect(listLedgerRowNames().at(-1)).toBe('Tooth fairy, +$1.00, Deposit · Mon, Jan 4');
  });

  it('keeps the oldest loaded month when a write starts a new month', async () => {
    await pressButton('Withdraw');
    await enterAmount('2');
    await pressButton('Withdraw');

    expect(listLedgerRowNames()).toEqual(['Withdrawal, −$2.00, Today', 'Birthday, +$20.00, Deposit · Mon, Apr 5']);
  });

  it('updates an older loaded month after a void', async () => {
    await scrollToEnd();

    await voidLedgerRow('Tooth fairy');

    expect(listLedgerRowNames()).toEqual([
      'Tooth fairy, −$1.00, Void · Today',
      'Birthday, +$20.00, Deposit · Mon, Apr 5',
      'Tooth fairy, +$1.00, Voided · Mon, Jan 4',
    ]);
  });
});
