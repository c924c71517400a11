import { MAX_BALANCE_CENTS } from './money';

export const MICRO_PER_CENT = 1_000_000;

/** The running state of a pass over consecutive days. The functions below mutate it. */
export interface Account {
  balanceCents: number;
  interestRemainderMicro: number;
}

/** Adds as much of `amountCents` as fits under the maximum balance, and returns the cents added. */
export function creditAccount(account: Account, amountCents: number): number {
  const creditedCents = Math.min(amountCents, MAX_BALANCE_CENTS - account.balanceCents);
  account.balanceCents += creditedCents;
  return creditedCents;
}

/** Adds one day's interest in whole cents, carries the fraction, and returns the cents added. */
export function creditDailyInterest(account: Account, annualRateBasisPoints: number): number {
  if (account.balanceCents <= 0) {
    return 0;
  }
  // 20 / 73 is 1,000,000 / (10,000 × 365) reduced, which keeps the product a safe integer at the maximum balance.
  const earnedMicro = Math.floor((account.balanceCents * annualRateBasisPoints * 20) / 73);
  const totalMicro = account.interestRemainderMicro + earnedMicro;
  account.interestRemainderMicro = totalMicro % MICRO_PER_CENT;
  return creditAccount(account, Math.floor(totalMicro / MICRO_PER_CENT));
}
