import { DomainError, InsufficientBalanceError } from './errors';
import { MAX_BALANCE_CENTS } from './money';
import type { TypeTotal } from './statement';
import type { LocalDate, Transaction, YearMonth } from './types';

/** A transaction with what other rows say about it. */
export interface LedgerEntry extends Transaction {
  /** The emoji of the paid chore or the purchased goal. */
  emoji: string | null;
  /** The goal that this withdrawal purchased. */
  goalId: string | null;
  /** The date of the void that reverses this transaction. */
  voidedOn: LocalDate | null;
}

/** A month's interest transactions, summed. */
export interface InterestTotal {
  amountCents: number;
  dayCount: number;
  latestDate: LocalDate;
}

export type LedgerItem =
  { kind: 'transaction'; entry: LedgerEntry } | { kind: 'interest'; month: YearMonth; total: InterestTotal };

/** Money that came in from one source, with the note, emoji and date of its newest transaction. */
export type EarningsTotal = TypeTotal & Pick<LedgerEntry, 'note' | 'emoji' | 'occurredOn'>;

/** `entries` is newest first. Interest closes its day, so its item precedes the entries of its latest date. */
export function buildLedgerItems(month: YearMonth, entries: LedgerEntry[], total: InterestTotal | null): LedgerItem[] {
  const items = entries.map((entry): LedgerItem => ({ kind: 'transaction', entry }));
  if (total) {
    const newerEntryCount = entries.filter((entry) => entry.occurredOn > total.latestDate).length;
    items.splice(newerEntryCount, 0, { kind: 'interest', month, total });
  }
  return items;
}

/** Only a manual deposit or withdrawal can be voided, and only once. An approved purchase is final, like a payment. */
export function canVoidEntry({ type, goalId, voidedOn }: LedgerEntry): boolean {
  return (type === 'deposit' || type === 'withdrawal') && goalId === null && voidedOn === null;
}

/** Returns the change to the balance: `amountCents` for a deposit, and its negation for a withdrawal. */
export function getBalanceChangeCents(type: 'deposit' | 'withdrawal', amountCents: number): number {
  return type === 'deposit' ? amountCents : -amountCents;
}

/** Returns the error that adding the signed `changeCents` to `balanceCents` would cause, or `null`. */
export function findBalanceError(balanceCents: number, changeCents: number): DomainError | null {
  const newBalanceCents = balanceCents + changeCents;
  if (newBalanceCents < 0) {
    return new InsufficientBalanceError(-changeCents, balanceCents);
  }
  if (newBalanceCents > MAX_BALANCE_CENTS) {
    return new DomainError('balance_limit', `balanceCents ${newBalanceCents} exceeds the maximum ${MAX_BALANCE_CENTS}`);
  }
  return null;
}

export function assertBalanceChange(balanceCents: number, changeCents: number): void {
  const balanceError = findBalanceError(balanceCents, changeCents);
  if (balanceError) {
    throw balanceError;
  }
}
