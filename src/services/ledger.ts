import {
  selectInterestTransactions,
  selectLatestDateBefore,
  selectLedgerEntry,
  selectLedgerRange,
  selectNonInterestEntries,
} from '@/db/transactions';
import { sumInterestInRange } from '@/db/transactionTotals';
import { getMonthRange, toYearMonth } from '@/domain/dates';
import { DomainError } from '@/domain/errors';
import {
  buildLedgerItems,
  canVoidEntry,
  getBalanceChangeCents,
  type LedgerEntry,
  type LedgerItem,
} from '@/domain/ledger';
import { parseInput } from '@/domain/schemas/parseInput';
import { type ManualTransaction, manualTransactionSchema } from '@/domain/schemas/transaction';
import type { Transaction, YearMonth } from '@/domain/types';

import { runLedgerTransaction } from './accrual';
import { getToday, type ServiceContext } from './context';
import { postTransactions } from './posting';

export interface LedgerPage {
  month: YearMonth;
  /** Newest first. */
  items: LedgerItem[];
  /** The next older month that has transactions. */
  olderMonth: YearMonth | null;
}

/** Returns one month of the ledger. A `requestedMonth` of `null` selects the newest month that has transactions. */
export function getLedgerPage(context: ServiceContext, childId: string, requestedMonth: YearMonth | null): LedgerPage {
  const { database } = context;
  const month = requestedMonth ?? toYearMonth(selectLedgerRange(database, childId)?.toDate ?? getToday(context));
  const range = getMonthRange(month);
  const entries = selectNonInterestEntries(database, childId, range);
  const olderDate = selectLatestDateBefore(database, childId, range.fromDate);

  return {
    month,
    items: buildLedgerItems(month, entries, sumInterestInRange(database, childId, range)),
    olderMonth: olderDate && toYearMonth(olderDate),
  };
}

export function getLedgerEntry(context: ServiceContext, transactionId: string): LedgerEntry {
  return selectLedgerEntry(context.database, transactionId);
}

/** Returns the month's daily interest transactions, newest first. */
export function listInterestDays(context: ServiceContext, childId: string, month: YearMonth): Transaction[] {
  return selectInterestTransactions(context.database, childId, getMonthRange(month));
}

/** Records a deposit or a withdrawal. `amountCents` is positive for both. */
export function recordManualTransaction(context: ServiceContext, childId: string, input: ManualTransaction): void {
  const { type, amountCents, note } = parseInput(manualTransactionSchema, input);
  runLedgerTransaction(context, () => {
    postTransactions(context, childId, [{ type, amountCents: getBalanceChangeCents(type, amountCents), note }]);
  });
}

/** Posts the opposite amount, dated today. The original and the interest that it earned stay in the ledger. */
export function voidTransaction(context: ServiceContext, transactionId: string): void {
  runLedgerTransaction(context, () => {
    const entry = getLedgerEntry(context, transactionId);
    if (!canVoidEntry(entry)) {
      throw new DomainError('not_voidable', `transaction ${transactionId} is not manual or is already voided`);
    }
    postTransactions(context, entry.childId, [
      { type: 'void', amountCents: -entry.amountCents, note: entry.note, voidsId: entry.id },
    ]);
  });
}
