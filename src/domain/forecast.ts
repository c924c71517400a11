import { creditAccount, creditDailyInterest, MICRO_PER_CENT } from './account';
import { type AccrualInput, calculateAccrual } from './accrual';
import { listAllowanceOffsets } from './allowance';
import { countDaysBetween } from './dates';

const MAX_FORECAST_DAYS = 3650;

interface ForecastDay {
  /** Days from today; 1 means tomorrow. */
  dayCount: number;
  /** The interest credited on that day. */
  interestCents: number;
}

/**
 * Returns the first day on which `isReached` holds, or `null` beyond 3,650 days. `isReached` receives the balance that
 * the app would show on each day if opened daily, and the interest credited since the day before.
 */
export function findForecastDay(
  input: AccrualInput,
  isReached: (balanceCents: number, interestCents: number) => boolean,
): ForecastDay | null {
  const account = calculateAccrual(input);
  if (isReached(account.balanceCents, 0)) {
    return { dayCount: 0, interestCents: 0 };
  }

  // Both offsets reach into the future only while the clock is behind.
  const interestSettledOffset = countDaysBetween(input.today, input.lastAccrualDate) + 1;
  const allowanceSettledOffset = countDaysBetween(input.today, input.lastAllowanceDate);
  const allowanceOffsets = new Set(listAllowanceOffsets(input, input.today, MAX_FORECAST_DAYS));

  for (let offset = 1; offset <= MAX_FORECAST_DAYS; offset += 1) {
    const interestCents =
      offset > interestSettledOffset ? creditDailyInterest(account, input.annualRateBasisPoints) : 0;
    if (offset > allowanceSettledOffset && allowanceOffsets.has(offset)) {
      creditAccount(account, input.allowanceAmountCents);
    }
    if (offset >= interestSettledOffset && isReached(account.balanceCents, interestCents)) {
      return { dayCount: offset, interestCents };
    }
  }
  return null;
}

export interface NextCentEstimate extends ForecastDay {
  /** The share of a cent earned so far, from 0 to 1. */
  progress: number;
}

/** Returns `null` when the balance earns nothing within the forecast. */
export function estimateNextCent(input: AccrualInput): NextCentEstimate | null {
  if (input.balanceCents === 0 || input.annualRateBasisPoints === 0) {
    return null;
  }
  const day = findForecastDay(input, (_, interestCents) => interestCents > 0);
  return day && { ...day, progress: input.interestRemainderMicro / MICRO_PER_CENT };
}
