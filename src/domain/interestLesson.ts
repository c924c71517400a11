import { MONTHS_PER_YEAR } from './dates';
import { MAX_BALANCE_CENTS } from './money';
import { projectBalanceCents, type Savings } from './projection';

export const LESSON_YEARS = { first: 1, middle: 5, last: 10 };

const EXAMPLE_SAVINGS: Savings = { balanceCents: 10_000, annualRateBasisPoints: 1000 };
const SPENDING_OPTIONS_CENTS = [100, 200, 500, 1000, 2000];
const SPENDING_OPTION_COUNT = 3;

/** The values that the interest explainer teaches with. */
export interface InterestLesson extends Savings {
  /** Whether an example replaces the child's balance, rate or both. */
  isExample: boolean;
}

export function projectYearEndBalanceCents(savings: Savings, year: number): number {
  return projectBalanceCents({ ...savings, horizonMonths: year * MONTHS_PER_YEAR });
}

/** Returns the interest earned during one year, where `year` 1 starts today. */
export function projectYearInterestCents(savings: Savings, year: number): number {
  return projectYearEndBalanceCents(savings, year) - projectYearEndBalanceCents(savings, year - 1);
}

/** The explainer states that the yearly interest rises and that the balance doubles. */
function canIllustrateLesson(savings: Savings): boolean {
  const firstCents = projectYearInterestCents(savings, LESSON_YEARS.first);
  const middleCents = projectYearInterestCents(savings, LESSON_YEARS.middle);
  const lastCents = projectYearInterestCents(savings, LESSON_YEARS.last);
  const largestBalanceCents = Math.max(
    projectYearEndBalanceCents(savings, LESSON_YEARS.last),
    2 * savings.balanceCents,
  );
  return (
    firstCents > 0 && middleCents > firstCents && lastCents > middleCents && largestBalanceCents < MAX_BALANCE_CENTS
  );
}

/** Keeps the child's own balance and rate wherever they can illustrate the lesson. */
export function createInterestLesson({ balanceCents, annualRateBasisPoints }: Savings): InterestLesson {
  const exampleLesson = { ...EXAMPLE_SAVINGS, isExample: true };
  const candidates = [
    { balanceCents, annualRateBasisPoints, isExample: false },
    { ...exampleLesson, annualRateBasisPoints },
    { ...exampleLesson, balanceCents },
  ];
  return candidates.find(canIllustrateLesson) ?? exampleLesson;
}

/** Returns round amounts below the balance, followed by the whole balance. */
export function listSpendingOptionsCents(balanceCents: number): number[] {
  const affordableCents = SPENDING_OPTIONS_CENTS.filter((amountCents) => amountCents < balanceCents);
  return [...affordableCents.slice(-SPENDING_OPTION_COUNT), balanceCents];
}
