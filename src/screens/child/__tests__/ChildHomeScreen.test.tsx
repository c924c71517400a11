import { screen } from '@testing-library/react-native';

import type { NewChild } from '@/domain/schemas/child';
import {
  changeAppState,
  getControl,
  launchApp,
  launchChildHome,
  pressButton,
  queryControl,
  selectTab,
} from '@test/appDriver';
import { addChild, addClaim, addInvoice, createTestFamily } from '@test/builders';

const ONE_DOLLAR_A_DAY = { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 };
const SMALL_BALANCE = { startingBalanceCents: 1000, annualRateBasisPoints: 500 };

async function openChildHome(child: Partial<NewChild>, elapsedDayCount = 0) {
  const { platform, context, clock } = await createTestFamily();
  addChild(context, child);
  clock.advanceDays(elapsedDayCount);
  await launchChildHome(platform);
  return platform;
}

describe('savings card', () => {
  it("shows one day's interest after a catch-up", async () => {
    await openChildHome(ONE_DOLLAR_A_DAY, 3);

    expect(screen.getByText('Today you earned $1.00 in interest')).toBeOnTheScreen();
  });

  it('reaches the new balance when the app returns on the next day', async () => {
    const { clock } = await openChildHome(ONE_DOLLAR_A_DAY);

    clock.advanceDays(1);
    await changeAppState('active');

    expect(await screen.findByText('$1,001.00')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Your next $0.01 arrives in 8 days'],
    [7, 'Your next $0.01 arrives tomorrow'],
  ])('says when the next cent arrives after %i days', async (elapsedDayCount, expectedText) => {
    await openChildHome(SMALL_BALANCE, elapsedDayCount);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the amount of a first interest payment above one cent', async () => {
    await openChildHome(ONE_DOLLAR_A_DAY);

    expect(screen.getByText('Your next $1.00 arrives tomorrow')).toBeOnTheScreen();
  });

  it('shows the earned share of the next cent', async () => {
    await openChildHome(SMALL_BALANCE, 7);

    expect(getControl('progressbar', 'Progress to your next interest')).toHaveAccessibilityValue({ now: 96 });
  });

  it('shows no next cent for a zero balance', async () => {
    await openChildHome({ annualRateBasisPoints: 500 });

    expect(screen.queryByText(/^Your next/)).not.toBeOnTheScreen();
  });

  it.each([
    [0, 'Savings chart: $1,000.00 today'],
    [3, 'Savings chart: from $1,001.00 to $1,003.00 over 4 days'],
  ])('summarizes the mini chart after %i days', async (elapsedDayCount, expectedName) => {
    await openChildHome(ONE_DOLLAR_A_DAY, elapsedDayCount);

    expect(getControl('img', /^Savings chart/)).toHaveAccessibleName(expectedName);
  });
});

describe('tab bar', () => {
  it('counts the claims that still need an invoice', async () => {
    const { platform, context } = await createTestFamily();
    const childId = addChild(context);
    addClaim(context, childId);
    addInvoice(context, childId);
    await launchApp(platform);

    await pressButton('Mia');

    expect(getControl('tab', 'My Work')).toHaveAccessibleName('My Work, 1 to do');
  });
});

describe('Money tab', () => {
  it('has an empty state', async () => {
    await openChildHome({});

    await selectTab('Money');

    expect(getControl('heading', 'No money yet')).toBeOnTheScreen();
  });

  it('does not let a child void a deposit', async () => {
    await openChildHome(SMALL_BALANCE);
    await selectTab('Money');

    await pressButton(/\+\$10\.00/);

    expect(getControl('group', 'Date, Jan 4, 2027')).toBeOnTheScreen();
    expect(queryControl('button', /^Void/)).not.toBeOnTheScreen();
  });
});
