import { selectChores } from '@/db/chores';
import { selectApprovedClaims } from '@/db/claims';
import { deleteGoalRow, goalsTable, selectGoalsPurchasedSince, selectOpenGoals } from '@/db/goals';
import { insertRows, runTransaction, selectRowById, updateRowById } from '@/db/sql';
import { isChoreExpired } from '@/domain/choreExpiry';
import { addLocalDays } from '@/domain/dates';
import { DomainError } from '@/domain/errors';
import {
  assertGoalTransition,
  calculateGoalProgress,
  getTypicalRewardCents,
  type GoalProgress,
  MAX_OPEN_GOALS,
} from '@/domain/goals';
import { assertBalanceChange } from '@/domain/ledger';
import { type GoalInput, goalInputSchema } from '@/domain/schemas/goal';
import { reasonSchema } from '@/domain/schemas/notes';
import { parseInput } from '@/domain/schemas/parseInput';
import type { Goal } from '@/domain/types';

import { getAccrualInput, runLedgerTransaction } from './accrual';
import { getChild } from './children';
import { getTimestamp, getToday, type ServiceContext } from './context';
import { postTransactions } from './posting';

const REWARD_SAMPLE_SIZE = 20;
const RECENT_PURCHASE_DAYS = 7;

/** Returns the child's latest payments or, before the first one, the rewards of the chores open to the child. */
function listSampleRewardsCents(context: ServiceContext, childId: string): number[] {
  const paidClaims = selectApprovedClaims(context.database, childId, REWARD_SAMPLE_SIZE);
  if (paidClaims.length > 0) {
    return paidClaims.map((claim) => claim.amountCents);
  }
  const today = getToday(context);
  return selectChores(context.database)
    .filter((chore) => !chore.archived && !isChoreExpired(chore, today))
    .filter((chore) => chore.assignmentMode === 'all' || chore.assignees.includes(childId))
    .map((chore) => chore.rewardCents);
}

/** Returns the goals that are not yet purchased, oldest first. */
export function listGoalProgress(context: ServiceContext, childId: string): GoalProgress[] {
  const accrualInput = getAccrualInput(context, getChild(context, childId));
  const typicalRewardCents = getTypicalRewardCents(listSampleRewardsCents(context, childId));
  return selectOpenGoals(context.database, childId).map((goal) =>
    calculateGoalProgress(goal, accrualInput, typicalRewardCents),
  );
}

/** Returns the goals purchased within the last week, newest first. */
export function listRecentPurchases(context: ServiceContext, childId: string): Goal[] {
  return selectGoalsPurchasedSince(context.database, childId, addLocalDays(getToday(context), -RECENT_PURCHASE_DAYS));
}

export function getGoal(context: ServiceContext, goalId: string): Goal {
  return selectRowById(context.database, goalsTable, goalId);
}

/** Returns the goal's id. */
export function createGoal(context: ServiceContext, childId: string, input: GoalInput): string {
  const fields = parseInput(goalInputSchema, input);
  return runTransaction(context.database, () => {
    const child = getChild(context, childId);
    if (selectOpenGoals(context.database, child.id).length >= MAX_OPEN_GOALS) {
      throw new DomainError('goal_limit', `child ${childId} already has ${MAX_OPEN_GOALS} open goals`);
    }

    const goal: Goal = {
      ...fields,
      id: context.crypto.createId(),
      childId,
      state: 'saving',
      declineReason: '',
      transactionId: null,
      createdAt: getTimestamp(context),
    };
    insertRows(context.database, goalsTable, [goal]);
    return goal.id;
  });
}

function transitionGoal(context: ServiceContext, goal: Goal, changes: Partial<Goal> & Pick<Goal, 'state'>): void {
  assertGoalTransition(goal.state, changes.state);
  updateRowById(context.database, goalsTable, goal.id, { declineReason: '', ...changes });
}

/** Cancels a pending request, so that a parent approves only what the child asked for. */
export function updateGoal(context: ServiceContext, goalId: string, input: GoalInput): void {
  const fields = parseInput(goalInputSchema, input);
  runTransaction(context.database, () => {
    transitionGoal(context, getGoal(context, goalId), { ...fields, state: 'saving' });
  });
}

export function deleteGoal(context: ServiceContext, goalId: string): void {
  runTransaction(context.database, () => {
    if (getGoal(context, goalId).state === 'purchased') {
      throw new DomainError('invalid_transition', `goal ${goalId} in state purchased cannot be deleted`);
    }
    deleteGoalRow(context.database, goalId);
  });
}

export function requestPurchase(context: ServiceContext, goalId: string): void {
  runLedgerTransaction(context, () => {
    const goal = getGoal(context, goalId);
    transitionGoal(context, goal, { state: 'requested' });
    assertBalanceChange(getChild(context, goal.childId).balanceCents, -goal.priceCents);
  });
}

export function cancelPurchaseRequest(context: ServiceContext, goalId: string): void {
  runTransaction(context.database, () => transitionGoal(context, getGoal(context, goalId), { state: 'saving' }));
}

/** Posts one withdrawal of the price and completes the goal. */
export function approvePurchase(context: ServiceContext, goalId: string): void {
  runLedgerTransaction(context, () => {
    const goal = getGoal(context, goalId);
    const transactionId = context.crypto.createId();
    transitionGoal(context, goal, { state: 'purchased', transactionId });
    postTransactions(context, goal.childId, [
      { id: transactionId, type: 'withdrawal', amountCents: -goal.priceCents, note: goal.name },
    ]);
  });
}

export function declinePurchase(context: ServiceContext, goalId: string, reason: string): void {
  const declineReason = parseInput(reasonSchema, reason);
  runTransaction(context.database, () => {
    transitionGoal(context, getGoal(context, goalId), { state: 'declined', declineReason });
  });
}
