import { GOAL_STATES, type GoalState } from '@/domain/types';
import { addChild, addChore, addInvoice, addTransaction, createTestFamily, listLedgerRows } from '@test/builders';
import { readBackupV1 } from '@test/fixtures/backupV1';
import { matchErrorCode } from '@test/matchers';

import { importBackup } from '../backup';
import { approveInvoice } from '../claims';
import type { ServiceContext } from '../context';
import {
  approvePurchase,
  cancelPurchaseRequest,
  createGoal,
  declinePurchase,
  deleteGoal,
  getGoal,
  listGoalProgress,
  listRecentPurchases,
  requestPurchase,
  updateGoal,
} from '../goals';
import { getReviewQueue } from '../review';

const KITE = { name: 'Kite', emoji: '🪁', priceCents: 1500 };

let context: ServiceContext;
let childId: string;

beforeEach(async () => {
  ({ context } = await createTestFamily());
  childId = addChild(context);
});

describe('goal transitions', () => {
  const actions = {
    request: (goalId: string) => requestPurchase(context, goalId),
    approve: (goalId: string) => approvePurchase(context, goalId),
    decline: (goalId: string) => declinePurchase(context, goalId, ''),
    cancel: (goalId: string) => cancelPurchaseRequest(context, goalId),
    edit: (goalId: string) => updateGoal(context, goalId, KITE),
  };

  // The fixture has one goal in each state, with the id `goal-<state>`. The deposit makes all of them affordable.
  beforeEach(() => {
    importBackup(context, readBackupV1());
    addTransaction(context, 'mia', 20_000);
  });

  describe.each<[keyof typeof actions, GoalState[], GoalState]>([
    ['request', ['saving', 'declined'], 'requested'],
    ['approve', ['requested'], 'purchased'],
    ['decline', ['requested'], 'declined'],
    ['cancel', ['saving', 'requested', 'declined'], 'saving'],
    ['edit', ['saving', 'requested', 'declined'], 'saving'],
  ])('%s', (action, allowedStates, expectedState) => {
    it.each(allowedStates)('is allowed in state %s', (state) => {
      actions[action](`goal-${state}`);

      expect(getGoal(context, `goal-${state}`).state).toBe(expectedState);
    });

    it.each(GOAL_STATES.filter((state) => !allowedStates.includes(state)))('is refused in state %s', (state) => {
      expect(() => actions[action](`goal-${state}`)).toThrow(matchErrorCode('invalid_transition'));
    });
  });

  it('refuses to delete a purchased goal', () => {
    expect(() => deleteGoal(context, 'goal-purchased')).toThrow(matchErrorCode('invalid_transition'));
  });

  it('removes the request of a deleted goal from review', () => {
    deleteGoal(context, 'goal-requested');

    expect(getReviewQueue(context).purchaseRequests).toEqual([]);
  });
});

it('refuses a sixth open goal', () => {
  for (let goalCount = 0; goalCount < 5; goalCount += 1) {
    createGoal(context, childId, KITE);
  }

  expect(() => createGoal(context, childId, KITE)).toThrow(matchErrorCode('goal_limit'));
});

describe('purchases', () => {
  it('refuses a request that is one cent short', () => {
    const goalId = createGoal(context, childId, KITE);
    addTransaction(context, childId, 1499);

    expect(() => requestPurchase(context, goalId)).toThrow(matchErrorCode('insufficient_balance'));
    expect(getGoal(context, goalId).state).toBe('saving');
  });

  it('posts one withdrawal of the price', () => {
    const goalId = createGoal(context, childId, KITE);
    addTransaction(context, childId, 1500);
    requestPurchase(context, goalId);

    approvePurchase(context, goalId);

    expect(listLedgerRows(context, childId).slice(1)).toEqual([['2027-01-04', 'withdrawal', -1500]]);
  });

  it('keeps the request when the balance has since fallen below the price', () => {
    const goalId = createGoal(context, childId, KITE);
    addTransaction(context, childId, 1500);
    requestPurchase(context, goalId);
    addTransaction(context, childId, -1);

    expect(() => approvePurchase(context, goalId)).toThrow(matchErrorCode('insufficient_balance'));
    expect(getGoal(context, goalId).state).toBe('requested');
  });
});

describe('listGoalProgress', () => {
  it('has no estimates without income or chores', () => {
    createGoal(context, childId, KITE);
    addTransaction(context, childId, 600);

    expect(listGoalProgress(context, childId)).toMatchObject([
      { progress: 0.4, remainingCents: 900, estimatedDate: null, remainingChoreCount: null },
    ]);
  });

  it("divides the remaining amount by an open chore's reward before the first payment", () => {
    createGoal(context, childId, KITE);
    addChore(context, { rewardCents: 400 });

    expect(listGoalProgress(context, childId)).toMatchObject([{ remainingChoreCount: 4 }]);
  });

  it('ignores the reward of an expired chore', () => {
    createGoal(context, childId, KITE);
    addChore(context, { startDate: '2026-12-01' });

    expect(listGoalProgress(context, childId)).toMatchObject([{ remainingChoreCount: null }]);
  });

  it('divides the remaining amount by the median payment', () => {
    createGoal(context, childId, KITE);
    for (const rewardCents of [50, 900, 100]) {
      approveInvoice(context, addInvoice(context, childId, { rewardCents }).claimId);
    }

    expect(listGoalProgress(context, childId)).toMatchObject([{ remainingCents: 450, remainingChoreCount: 5 }]);
  });
});

it('counts chores at the mean of the two middle payments', async () => {
  const family = await createTestFamily();
  const saverId = addChild(family.context);
  approveInvoice(family.context, addInvoice(family.context, saverId, { rewardCents: 50 }).claimId);
  approveInvoice(family.context, addInvoice(family.context, saverId, { rewardCents: 450 }).claimId);

  createGoal(family.context, saverId, KITE);

  expect(listGoalProgress(family.context, saverId)).toMatchObject([{ remainingCents: 1000, remainingChoreCount: 4 }]);
});

it.each([
  [7, ['Kite']],
  [8, []],
])('lists the recent purchases %i days after an approval as %j', async (dayCount, expectedNames) => {
  const family = await createTestFamily();
  const saverId = addChild(family.context, { startingBalanceCents: 1500 });
  const goalId = createGoal(family.context, saverId, KITE);
  requestPurchase(family.context, goalId);
  approvePurchase(family.context, goalId);

  family.clock.advanceDays(dayCount);

  expect(listRecentPurchases(family.context, saverId).map((goal) => goal.name)).toEqual(expectedNames);
});
