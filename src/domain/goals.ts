import type { AccrualInput } from './accrual';
import { addLocalDays } from './dates';
import { DomainError } from './errors';
import { findForecastDay } from './forecast';
import type { Goal, GoalState, LocalDate } from './types';

export const MAX_OPEN_GOALS = 5;

/** Editing a goal or taking back its request returns it to `saving`. */
const GOAL_TRANSITIONS: Record<GoalState, GoalState[]> = {
  saving: ['saving', 'requested'],
  requested: ['saving', 'declined', 'purchased'],
  declined: ['saving', 'requested'],
  purchased: [],
};

export interface GoalProgress {
  goal: Goal;
  /** The share of the price that the balance covers, from 0 to 1. */
  progress: number;
  /** 0 when the goal is reached. */
  remainingCents: number;
  /** `null` when allowance and interest do not reach the price within ten years. */
  estimatedDate: LocalDate | null;
  /** `null` when the child has no typical reward to count in. */
  remainingChoreCount: number | null;
}

export function assertGoalTransition(fromState: GoalState, toState: GoalState): void {
  if (!GOAL_TRANSITIONS[fromState].includes(toState)) {
    throw new DomainError('invalid_transition', `goal state ${fromState} cannot change to ${toState}`);
  }
}

/** Returns the first date on which the app would show `targetCents`, or `null` beyond 3,650 days. */
export function estimateGoalDate(input: AccrualInput & { targetCents: number }): LocalDate | null {
  const day = findForecastDay(input, (balanceCents) => balanceCents >= input.targetCents);
  return day && addLocalDays(input.today, day.dayCount);
}

/** Returns the median, so that one unusually large job does not distort the count. */
export function getTypicalRewardCents(rewardsCents: number[]): number | null {
  const sortedRewards = [...rewardsCents].sort((first, second) => first - second);
  const middleIndex = (sortedRewards.length - 1) / 2;
  const lowerCents = sortedRewards[Math.floor(middleIndex)];
  const upperCents = sortedRewards[Math.ceil(middleIndex)];
  return lowerCents === undefined || upperCents === undefined ? null : Math.round((lowerCents + upperCents) / 2);
}

export function calculateGoalProgress(
  goal: Goal,
  accrualInput: AccrualInput,
  typicalRewardCents: number | null,
): GoalProgress {
  const remainingCents = Math.max(goal.priceCents - accrualInput.balanceCents, 0);
  return {
    goal,
    progress: (goal.priceCents - remainingCents) / goal.priceCents,
    remainingCents,
    estimatedDate: estimateGoalDate({ ...accrualInput, targetCents: goal.priceCents }),
    remainingChoreCount: typicalRewardCents === null ? null : Math.ceil(remainingCents / typicalRewardCents),
  };
}
