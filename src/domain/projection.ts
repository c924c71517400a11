import { listAllowanceOffsets } from './allowance';
import { DAYS_PER_YEAR, MONTHS_PER_YEAR } from './dates';
import { BASIS_POINTS_PER_UNIT, MAX_BALANCE_CENTS } from './money';
import type { AllowanceSchedule, Child, LocalDate } from './types';

const SAMPLE_COUNT = 30;

/** The slider's stops in months: 1 to 11 months, then 1 to 10 years. */
export const HORIZON_MONTH_STOPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 24, 36, 48, 60, 72, 84, 96, 108, 120];

export type Savings = Pick<Child, 'balanceCents' | 'annualRateBasisPoints'>;

interface ProjectionInput extends Savings {
  horizonMonths: number;
  /** When present, each payment due after `today` through the last day is added. */
  allowance?: AllowanceSchedule & { today: LocalDate };
}

export interface ProjectionPoint {
  dayOffset: number;
  withInterestCents: number;
  withoutInterestCents: number;
}

function getDailyGrowthFactor(annualRateBasisPoints: number): number {
  return 1 + annualRateBasisPoints / BASIS_POINTS_PER_UNIT / DAYS_PER_YEAR;
}

/** Every year counts as 365 days, so a projection does not change ahead of a leap day. */
function countHorizonDays(horizonMonths: number): number {
  return Math.round((horizonMonths * DAYS_PER_YEAR) / MONTHS_PER_YEAR);
}

function createProjector(input: ProjectionInput): (dayOffset: number) => ProjectionPoint {
  const { balanceCents, allowance } = input;
  const growthFactor = getDailyGrowthFactor(input.annualRateBasisPoints);
  const paymentCents = allowance?.allowanceAmountCents ?? 0;
  const paymentOffsets = allowance
    ? listAllowanceOffsets(allowance, allowance.today, countHorizonDays(input.horizonMonths))
    : [];

  return (dayOffset) => {
    let withInterestCents = balanceCents * growthFactor ** dayOffset;
    let withoutInterestCents = balanceCents;
    for (const paymentOffset of paymentOffsets) {
      if (paymentOffset > dayOffset) {
        break;
      }
      withInterestCents += paymentCents * growthFactor ** (dayOffset - paymentOffset);
      withoutInterestCents += paymentCents;
    }
    return {
      dayOffset,
      withInterestCents: Math.min(Math.round(withInterestCents), MAX_BALANCE_CENTS),
      withoutInterestCents: Math.min(withoutInterestCents, MAX_BALANCE_CENTS),
    };
  };
}

/** Returns the point at the horizon. It is an estimate: the ledger posts whole cents, so it can end slightly lower. */
export function projectHorizon(input: ProjectionInput): ProjectionPoint {
  const projectDay = createProjector(input);
  return projectDay(countHorizonDays(input.horizonMonths));
}

export function projectBalanceCents(input: ProjectionInput): number {
  return projectHorizon(input).withInterestCents;
}

/** Returns 30 evenly spaced points, from today to the horizon. */
export function sampleProjection(input: ProjectionInput): ProjectionPoint[] {
  const projectDay = createProjector(input);
  const horizonDays = countHorizonDays(input.horizonMonths);
  return Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    projectDay(Math.round((index * horizonDays) / (SAMPLE_COUNT - 1))),
  );
}

/** Returns `null` for a rate of 0, at which a balance never doubles. */
export function countDoublingDays(annualRateBasisPoints: number): number | null {
  if (annualRateBasisPoints === 0) {
    return null;
  }
  return Math.ceil(Math.LN2 / Math.log(getDailyGrowthFactor(annualRateBasisPoints)));
}

export function canDoubleBalance(balanceCents: number): boolean {
  return balanceCents > 0 && 2 * balanceCents <= MAX_BALANCE_CENTS;
}

/** Returns `null` while the balance earns interest. */
export function findNoInterestReason(savings: Savings): 'maximumBalance' | 'zeroRate' | 'zeroBalance' | null {
  if (savings.balanceCents === MAX_BALANCE_CENTS) {
    return 'maximumBalance';
  }
  if (savings.annualRateBasisPoints === 0) {
    return 'zeroRate';
  }
  return savings.balanceCents === 0 ? 'zeroBalance' : null;
}
