import { skipOccurrence } from '@/services/chores';
import { approveInvoice, cancelClaim, rejectInvoice } from '@/services/claims';
import type { ServiceContext } from '@/services/context';
import { approvePurchase, createGoal, declinePurchase, requestPurchase } from '@/services/goals';
import { voidTransaction } from '@/services/ledger';

import { addChild, addChore, addClaim, addInvoice, addTransaction, createTestFamily } from '../builders';

function addClaimInEachState(context: ServiceContext, childId: string) {
  const claimed = addClaim(context, childId, { assignmentMode: 'specific', assignees: [childId] });
  const invoiced = addInvoice(context, childId, { recurrence: 'monthly' });
  const rejected = addInvoice(context, childId, { recurrence: 'biweekly', weekdays: [1, 3] });
  rejectInvoice(context, rejected.claimId, 'Beds not made');
  approveInvoice(context, addInvoice(context, childId, { rewardCents: 300 }).claimId);
  cancelClaim(context, addClaim(context, childId).claimId, 'child');
  return { claimed, invoiced, rejected };
}

function addRequestedGoal(context: ServiceContext, childId: string, priceCents: number): string {
  const goalId = createGoal(context, childId, { name: 'Kite', emoji: '🪁', priceCents });
  requestPurchase(context, goalId);
  return goalId;
}

function addGoalInEachState(context: ServiceContext, childId: string) {
  approvePurchase(context, addRequestedGoal(context, childId, 900));
  declinePurchase(context, addRequestedGoal(context, childId, 1500), 'Not this month');
  return {
    requestedGoalId: addRequestedGoal(context, childId, 1200),
    savingGoalId: createGoal(context, childId, { name: 'Book', emoji: '📘', priceCents: 800 }),
  };
}

/** Creates a family with a row of every type and state. The clock ends on 6 January 2027, with no accrual pending. */
export async function createPopulatedFamily() {
  const { platform, context, clock } = await createTestFamily();
  const childId = addChild(context, {
    startingBalanceCents: 50_000,
    annualRateBasisPoints: 1000,
    allowanceFreq: 'weekly',
    allowanceAmountCents: 300,
    allowanceDay: 2,
  });
  const siblingId = addChild(context, {
    name: 'Leo',
    startingBalanceCents: 1000,
    annualRateBasisPoints: 500,
    allowanceFreq: 'monthly',
    allowanceAmountCents: 500,
    allowanceDay: 7,
  });
  const choreId = addChore(context, {
    recurrence: 'daily',
    assignmentMode: 'rotation',
    assignees: [childId, siblingId],
  });
  clock.advanceDays(2);

  const skippedOccurrence = { choreId, occurrenceDate: '2027-01-07' };
  skipOccurrence(context, skippedOccurrence);
  voidTransaction(context, addTransaction(context, childId, 400, 'From Grandma'));
  createGoal(context, siblingId, { name: 'Bike', emoji: '🚲', priceCents: 9000 });

  return {
    platform,
    context,
    childId,
    choreId,
    skippedOccurrence,
    /** A turn of `childId` that stays in the claim window until 11 January. */
    openOccurrence: { choreId, occurrenceDate: '2027-01-08' },
    depositId: addTransaction(context, childId, 700, 'From Grandma'),
    claims: addClaimInEachState(context, childId),
    siblingInvoiceId: addInvoice(context, siblingId).claimId,
    ...addGoalInEachState(context, childId),
  };
}

export type PopulatedFamily = Awaited<ReturnType<typeof createPopulatedFamily>>;
