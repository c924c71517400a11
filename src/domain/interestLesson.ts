import { MONTHS_PER_YEAR } from './dates';
import { projectBalanceCents } from './projection';
import type { Child } from './types';

const EXAMPLE_BALANCE_CENTS = 10_000;
const EXAMPLE_RATE_BASIS_POINTS = 1000;
const SPENDING_OPTIONS_CENTS = [100, 200, 500, 1000, 2000];
const SPENDING_OPTION_COUNT = 3;

/** The values that the interest explainer teaches with. */
export interface InterestLesson {
  balanceCents: number;
  annualRateBasisPoints: number;
  /** Whether an example replaces a balance or rate that earns nothing in a year. */
  isExample: boolean;
}

export function projectYears(balanceCents: number, annualRateBasisPoints: number, yearCount: number): number {
  return projectBalanceCents({ balanceCents, annualRateBasisPoints, horizonMonths: yearCount * MONTHS_PER_YEAR });
}

export function createInterestLesson(child: Pick<Child, 'balanceCents' | 'annualRateBasisPoints'>): InterestLesson {
  const annualRateBasisPoints = child.annualRateBasisPoints || EXAMPLE_RATE_BASIS_POINTS;
  const isBalanceEarning = projectYears(child.balanceCents, annualRateBasisPoints, 1) > child.balanceCents;
  return {
    balanceCents: isBalanceEarning ? child.balanceCents : EXAMPLE_BALANCE_CENTS,
    annualRateBasisPoints,
    isExample: !isBalanceEarning || child.annualRateBasisPoints === 0,
  };
}

/** Returns round amounts below the balance, followed by the whole balance. */
export function listSpendingOptionsCents(balanceCents: number): number[] {
  const affordableCents = SPENDING_OPTIONS_CENTS.filter((amountCents) => amountCents < balanceCents);
  return [...affordableCents.slice(-SPENDING_OPTION_COUNT), balanceCents];
}
