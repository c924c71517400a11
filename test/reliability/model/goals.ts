import { runAccrual } from './accrual';
import { assertValidAmount, postEntry } from './ledger';
import { assertRule, getRow, type Model, type ModelGoal } from './state';

const MAX_OPEN_GOALS = 5;
const OPEN_STATES: ModelGoal['state'][] = ['saving', 'requested', 'declined'];

function getGoalInState(model: Model, goalId: string, allowedStates: ModelGoal['state'][]): ModelGoal {
  const goal = getRow(model.goals, goalId);
  assertRule(allowedStates.includes(goal.state), 'invalid_transition');
  return goal;
}

export function createGoal(model: Model, id: string, childId: string, priceCents: number): void {
  assertValidAmount(priceCents);
  const child = getRow(model.children, childId);
  const openGoals = model.goals.filter((goal) => goal.childId === child.id && OPEN_STATES.includes(goal.state));
  assertRule(openGoals.length < MAX_OPEN_GOALS, 'goal_limit');
  model.goals.push({ id, childId, priceCents, state: 'saving' });
}

export function updateGoal(model: Model, goalId: string, priceCents: number): void {
  assertValidAmount(priceCents);
  const goal = getGoalInState(model, goalId, OPEN_STATES);
  goal.priceCents = priceCents;
  goal.state = 'saving';
}

export function deleteGoal(model: Model, goalId: string): void {
  const deletedGoal = getGoalInState(model, goalId, OPEN_STATES);
  model.goals = model.goals.filter((goal) => goal !== deletedGoal);
}

export function requestPurchase(model: Model, goalId: string): void {
  runAccrual(model);
  const goal = getGoalInState(model, goalId, ['saving', 'declined']);
  assertRule(goal.priceCents <= getRow(model.children, goal.childId).balanceCents, 'insufficient_balance');
  goal.state = 'requested';
}

export function cancelPurchaseRequest(model: Model, goalId: string): void {
  getGoalInState(model, goalId, OPEN_STATES).state = 'saving';
}

export function approvePurchase(model: Model, goalId: string): void {
  runAccrual(model);
  const goal = getGoalInState(model, goalId, ['requested']);
  postEntry(model, goal.childId, { type: 'withdrawal', amountCents: -BigInt(goal.priceCents), isVoidable: false });
  goal.state = 'purchased';
}

export function declinePurchase(model: Model, goalId: string): void {
  getGoalInState(model, goalId, ['requested']).state = 'declined';
}
