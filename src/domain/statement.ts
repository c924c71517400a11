import { sumValues } from './collections';
import type { TransactionType } from './types';

/** The sum of transactions that share a type and a sign. Only `void` occurs with both signs. */
export interface TypeTotal {
  type: TransactionType;
  amountCents: number;
  transactionCount: number;
}

/** `openingBalanceCents + moneyInCents + moneyOutCents` equals `closingBalanceCents`. */
export interface Statement {
  openingBalanceCents: number;
  /** A `void` total here reverses withdrawals. */
  moneyIn: TypeTotal[];
  moneyInCents: number;
  /** A `void` total here reverses deposits. */
  moneyOut: TypeTotal[];
  /** Zero or negative. */
  moneyOutCents: number;
  closingBalanceCents: number;
  paidChoreCount: number;
  /** The share of the money in that was kept, from 0 to 1. `null` when none came in or the month has a void. */
  savedShare: number | null;
}

export function buildStatement(openingBalanceCents: number, totals: TypeTotal[]): Statement {
  const moneyIn = totals.filter((total) => total.amountCents > 0);
  const moneyOut = totals.filter((total) => total.amountCents < 0);
  const moneyInCents = sumValues(moneyIn, (total) => total.amountCents);
  const moneyOutCents = sumValues(moneyOut, (total) => total.amountCents);
  const netCents = moneyInCents + moneyOutCents;
  // The saved share would count a parent's correction as the child's spending or saving.
  const hasVoids = totals.some((total) => total.type === 'void');

  return {
    openingBalanceCents,
    moneyIn,
    moneyInCents,
    moneyOut,
    moneyOutCents,
    closingBalanceCents: openingBalanceCents + netCents,
    paidChoreCount: moneyIn.find((total) => total.type === 'chore_payment')?.transactionCount ?? 0,
    savedShare: moneyInCents === 0 || hasVoids ? null : Math.max(netCents, 0) / moneyInCents,
  };
}
