import { screen } from '@testing-library/react-native';

import type { NewChild } from '@/domain/schemas/child';
import type { LocalDate } from '@/domain/types';
import { getControl, launchApp, openParentDashboard, pressButton, queryControl } from '@test/appDriver';
import { addChild, addInvoice, buildMondayAllowance, createTestFamily } from '@test/builders';

/** The child is created on Monday 4 January 2027. */
async function openDashboardOn(date: LocalDate, child?: Partial<NewChild>) {
  const { platform, context, clock } = await createTestFamily();
  addChild(context, child);
  clock.setNow(new Date(`${date}T12:00:00`));
  await launchApp(platform);
  await openParentDashboard();
}

describe('with two children and two invoices', () => {
  beforeEach(async () => {
    const { platform, context } = await createTestFamily();
    const childId = addChild(context, { startingBalanceCents: 1000 });
    addChild(context, { name: 'Leo', startingBalanceCents: 250 });
    addInvoice(context, childId, { rewardCents: 400 });
    addInvoice(context, childId, { rewardCents: 150 });
    await launchApp(platform);
    await openParentDashboard();
  });

  it("lists each child's balance and invoice count", () => {
    expect(getControl('button', 'Mia, $10.00, 2 invoices')).toBeOnTheScreen();
    expect(getControl('button', 'Leo, $2.50, No invoices')).toBeOnTheScreen();
  });

  it('totals the balances', () => {
    expect(screen.getByText('$12.50')).toBeOnTheScreen();
  });

  it('counts and totals the invoices to review', () => {
    expect(getControl('button', 'Review Invoices, 2 to review, $5.50 waiting for you')).toBeOnTheScreen();
  });
});

it("shows one day's interest after a catch-up", async () => {
  await openDashboardOn('2027-01-07', { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });

  expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, $1,003.00, No invoices, +$1.00 interest today');
});

it('says when the next cent arrives on a day without interest', async () => {
  await openDashboardOn('2027-01-09', { startingBalanceCents: 1000, annualRateBasisPoints: 500 });

  expect(getControl('button', 'Mia')).toHaveAccessibleName(/\$0\.00 interest today, Next \$0\.01 in 3 days$/);
});

describe('after 40 unpaid Mondays', () => {
  const NOTICE_PATTERN = /^Mia missed 16 allowance payments, \$80\.00 in all/;

  beforeEach(() => openDashboardOn('2027-10-11', buildMondayAllowance(500)));

  it('reports the count and total of the skipped allowances', () => {
    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
  });

  it('removes the notice when it is dismissed', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });
});

it('warns about a clock that is three days behind', async () => {
  await openDashboardOn('2027-01-01');

  expect(screen.getByText(/already paid through Jan 4, 2027/)).toBeOnTheScreen();
});

it('does not warn about a clock that is two days behind', async () => {
  await openDashboardOn('2027-01-02');

  expect(screen.queryByText(/already paid through/)).toBeNull();
});

it('suggests a backup 30 days after first run', async () => {
  await openDashboardOn('2027-02-03');

  expect(queryControl('button', /^Time for a backup/)).toBeOnTheScreen();
});

it('leads a family without children to Add Child', async () => {
  const { platform } = await createTestFamily();
  await launchApp(platform);
  await openParentDashboard();

  await pressButton('Add your first child');

  expect(screen.getByRole('heading', { name: 'Add Child' })).toBeOnTheScreen();
});
