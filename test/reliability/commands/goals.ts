import type { GoalState } from '@/domain/types';
import {
  approvePurchase,
  cancelPurchaseRequest,
  createGoal,
  declinePurchase,
  deleteGoal,
  requestPurchase,
  updateGoal,
} from '@/services/goals';

import { amountCentsArbitrary } from './amounts';
import { defineCommand, NO_INPUT } from './defineCommand';
import { selectId, type Selector } from './targets';
import * as rules from '../model/goals';
import type { Model } from '../model/state';

function selectGoalId(model: Model, selector: Selector): string | undefined {
  return selectId(model.goals, selector);
}

function selectGoalIdInState(model: Model, selector: Selector, eligibleStates: GoalState[]): string | undefined {
  return selectId(model.goals, selector, (goal) => eligibleStates.includes(goal.state));
}

export const GOAL_COMMANDS = [
  defineCommand({
    name: 'createGoal',
    weight: 14,
    input: amountCentsArbitrary,
    // Most goals go to the first child, so that sequences reach the limit on open goals.
    selectTarget: (model, selector) => selectId(model.children, selector, (child) => child === model.children[0]),
    callApp: ({ context }, childId, priceCents) =>
      createGoal(context, childId, { name: 'Bike', emoji: '🚲', priceCents }),
    updateModel: (model, childId, priceCents, { goalId }) => rules.createGoal(model, goalId, childId, priceCents),
  }),
  defineCommand({
    name: 'updateGoal',
    weight: 2,
    input: amountCentsArbitrary,
    selectTarget: selectGoalId,
    callApp: ({ context }, goalId, priceCents) =>
      updateGoal(context, goalId, { name: 'Kite', emoji: '🪁', priceCents }),
    updateModel: rules.updateGoal,
  }),
  defineCommand({
    name: 'deleteGoal',
    weight: 2,
    input: NO_INPUT,
    selectTarget: selectGoalId,
    callApp: ({ context }, goalId) => deleteGoal(context, goalId),
    updateModel: rules.deleteGoal,
  }),
  defineCommand({
    name: 'requestPurchase',
    weight: 12,
    input: NO_INPUT,
    selectTarget: (model, selector) => selectGoalIdInState(model, selector, ['saving', 'declined']),
    callApp: ({ context }, goalId) => requestPurchase(context, goalId),
    updateModel: rules.requestPurchase,
  }),
  defineCommand({
    name: 'cancelPurchaseRequest',
    weight: 2,
    input: NO_INPUT,
    selectTarget: (model, selector) => selectGoalIdInState(model, selector, ['requested']),
    callApp: ({ context }, goalId) => cancelPurchaseRequest(context, goalId),
    updateModel: rules.cancelPurchaseRequest,
  }),
  defineCommand({
    name: 'approvePurchase',
    weight: 8,
    input: NO_INPUT,
    selectTarget: (model, selector) => selectGoalIdInState(model, selector, ['requested']),
    callApp: ({ context }, goalId) => approvePurchase(context, goalId),
    updateModel: rules.approvePurchase,
  }),
  defineCommand({
    name: 'declinePurchase',
    weight: 3,
    input: NO_INPUT,
    selectTarget: (model, selector) => selectGoalIdInState(model, selector, ['requested']),
    callApp: ({ context }, goalId) => declinePurchase(context, goalId, 'Not this month'),
    updateModel: rules.declinePurchase,
  }),
];
