import { fireEvent, screen } from '@testing-library/react-native';

import { deleteChild, listChildren } from '@/services/children';
import { updateChore } from '@/services/chores';
import { claimChore, getClaim, rejectInvoice, submitInvoice } from '@/services/claims';
import type { ServiceContext } from '@/services/context';
import { createGoal, getGoal, requestPurchase } from '@/services/goals';
import {
  fillField,
  getControl,
  launchApp,
  openParentDashboard,
  pressButton,
  selectOption,
  waitUntilIdle,
} from '@test/appDriver';
import {
  addChild,
  addChore,
  addClaim,
  addInvoice,
  addTransaction,
  createTestFamily,
  listLedgerRows,
} from '@test/builders';
import { failDatabaseWrites } from '@test/databaseFailures';
import type { TestPlatform } from '@test/fakes/platform';

async function openReview(platform: TestPlatform) {
  await launchApp(platform);
  await openParentDashboard();
  await pressButton('Review Invoices');
}

describe('invoices', () => {
  it('shows the child, chore, date, amount and note', async () => {
    const { platform, context } = await createTestFamily();
    submitInvoice(context, addClaim(context, addChild(context)).claimId, 'Twice around');

    await openReview(platform);

    expect(screen.getByLabelText('Walk the dog, Mia · Today, $2.50')).toBeOnTheScreen();
    expect(screen.getByText('“Twice around”')).toBeOnTheScreen();
  });

  it('marks an invoice that was sent before its date', async () => {
    const { platform, context } = await createTestFamily();
    const choreId = addChore(context, { startDate: '2027-01-07' });
    submitInvoice(context, claimChore(context, addChild(context), { choreId, occurrenceDate: '2027-01-07' }), '');

    await openReview(platform);

    expect(screen.getByText('Not due until Thu, Jan 7')).toBeOnTheScreen();
  });

  it('posts one payment when Approve is tapped twice', async () => {
    const { platform, context } = await createTestFamily();
    const childId = addChild(context);
    addInvoice(context, childId);
    await openReview(platform);
    const approveButton = getControl('button', 'Approve Walk the dog for Mia');

    fireEvent.press(approveButton);
    fireEvent.press(approveButton);
    await waitUntilIdle();

    expect(listLedgerRows(context, childId)).toEqual([['2027-01-04', 'chore_payment', 250]]);
    expect(screen.getByText('Paid $2.50 to Mia')).toBeOnTheScreen();
  });

  it('shows the invoiced amount after the reward is edited', async () => {
    const { platform, context } = await createTestFamily();
    updateChore(context, addInvoice(context, addChild(context)).choreId, { rewardCents: 100 });

    await openReview(platform);

    expect(screen.getByText('$2.50')).toBeOnTheScreen();
  });

  it('pays the invoiced amount after the reward is edited', async () => {
    const { platform, context } = await createTestFamily();
    const childId = addChild(context);
    updateChore(context, addInvoice(context, childId).choreId, { rewardCents: 100 });
    await openReview(platform);

    await pressButton('Approve Walk the dog for Mia');

    expect(listLedgerRows(context, childId)).toEqual([['2027-01-04', 'chore_payment', 250]]);
  });

  it('keeps the invoice and reports a payment that could not be saved', async () => {
    const { platform, context } = await createTestFamily();
    addInvoice(context, addChild(context));
    await openReview(platform);
    failDatabaseWrites(platform.database);

    await pressButton('Approve Walk the dog for Mia');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getControl('button', 'Approve Walk the dog for Mia')).toBeOnTheScreen();
  });

  it('pays every child after Approve all is confirmed', async () => {
    const { platform, context } = await createTestFamily();
    addInvoice(context, addChild(context));
    addInvoice(context, addChild(context, { name: 'Leo' }), { rewardCents: 100 });
    await openReview(platform);

    await pressButton('Approve all · $3.50');
    await pressButton('Pay $3.50');

    expect(listChildren(context).map((child) => child.balanceCents)).toEqual([250, 100]);
  });

  it('warns when Approve all includes a chore that is not due', async () => {
    const { platform, context } = await createTestFamily();
    const childId = addChild(context);
    const choreId = addChore(context, { startDate: '2027-01-05' });
    submitInvoice(context, claimChore(context, childId, { choreId, occurrenceDate: '2027-01-05' }), '');
    addInvoice(context, childId);
    await openReview(platform);

    await pressButton('Approve all · $5.00');

    expect(screen.getByText(/although 1 chore isn't due yet/)).toBeOnTheScreen();
  });

  it('lets the parent cancel a rejected claim', async () => {
    const { platform, context } = await createTestFamily();
    const { claimId } = addInvoice(context, addChild(context));
    rejectInvoice(context, claimId, '');
    await openReview(platform);

    await pressButton(/Walk the dog/);
    await pressButton('Cancel claim for Mia');
    await pressButton('Cancel claim');

    expect(getClaim(context, claimId).state).toBe('cancelled');
  });

  it('drops the invoice of a deleted child', async () => {
    const { platform, context } = await createTestFamily();
    addChild(context);
    const leoId = addChild(context, { name: 'Leo' });
    addInvoice(context, leoId);
    deleteChild(context, leoId);

    await openReview(platform);

    expect(getControl('heading', 'All caught up')).toBeOnTheScreen();
  });
});

describe('rejection', () => {
  async function openRejection() {
    const { platform, context } = await createTestFamily();
    const { claimId } = addInvoice(context, addChild(context));
    await openReview(platform);
    await pressButton('Reject Walk the dog for Mia');
    return { context, claimId };
  }

  it('needs no reason', async () => {
    const { context, claimId } = await openRejection();

    await pressButton('Reject invoice');

    expect(getClaim(context, claimId)).toMatchObject({ state: 'rejected', rejectReason: '' });
  });

  it('replaces one common reason with another', async () => {
    await openRejection();

    await selectOption('Missed a spot');
    await selectOption('Show me first');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Show me first');
  });

  it('appends a common reason to typed text', async () => {
    const { context, claimId } = await openRejection();

    await fillField('Reason', 'Look under the bed');
    await selectOption('Missed a spot');
    await pressButton('Reject invoice');

    expect(getClaim(context, claimId).rejectReason).toBe('Look under the bed\nMissed a spot');
  });
});

describe('purchase requests', () => {
  /** Mia has 10.00 and asks to buy a kite for 8.00. */
  function addPurchaseRequest(context: ServiceContext) {
    const childId = addChild(context, { startingBalanceCents: 1000 });
    const goalId = createGoal(context, childId, { name: 'Kite', emoji: '🪁', priceCents: 800 });
    requestPurchase(context, goalId);
    return { childId, goalId };
  }

  it('withdraws the price on approval', async () => {
    const { platform, context } = await createTestFamily();
    const { childId } = addPurchaseRequest(context);
    await openReview(platform);

    await pressButton('Approve Kite for Mia');
    await pressButton('Withdraw $8.00');

    expect(listLedgerRows(context, childId).at(-1)).toEqual(['2027-01-04', 'withdrawal', -800]);
  });

  it('disables Approve when the balance no longer covers the price', async () => {
    const { platform, context } = await createTestFamily();
    addTransaction(context, addPurchaseRequest(context).childId, -500);

    await openReview(platform);

    expect(getControl('alert', 'Only 5.00 available')).toBeOnTheScreen();
    expect(getControl('button', 'Approve Kite for Mia')).toBeDisabled();
  });

  it('saves the reason for declining', async () => {
    const { platform, context } = await createTestFamily();
    const { goalId } = addPurchaseRequest(context);
    await openReview(platform);

    await pressButton('Decline Kite for Mia');
    await selectOption('Save a bit more');
    await pressButton('Decline request');

    expect(getGoal(context, goalId)).toMatchObject({ state: 'declined', declineReason: 'Save a bit more' });
  });
});
