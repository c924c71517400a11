import { selectChildTransactions, selectLedgerRange } from '@/db/transactions';
import { sumTransactionsBefore, sumTransactionsByType } from '@/db/transactionTotals';
import { getEarlierDate, getLaterDate, getMonthRange, toYearMonth } from '@/domain/dates';
import { formatLedgerCsv, type LedgerCsvLabels } from '@/domain/ledgerCsv';
import { buildStatement, type Statement } from '@/domain/statement';
import type { YearMonth } from '@/domain/types';

import { getChild } from './children';
import { getToday, type ServiceContext } from './context';
import { runWithErrorCode } from './runWithErrorCode';

export interface MonthlyStatement extends Statement {
  /** The months that have a statement: the span of the ledger, extended to the current month. */
  firstMonth: YearMonth;
  lastMonth: YearMonth;
}

export function getStatement(context: ServiceContext, childId: string, month: YearMonth): MonthlyStatement {
  const { database } = context;
  const today = getToday(context);
  const monthRange = getMonthRange(month);
  const ledgerRange = selectLedgerRange(database, childId) ?? { fromDate: today, toDate: today };
  const openingBalanceCents = sumTransactionsBefore(database, childId, monthRange.fromDate);

  return {
    ...buildStatement(openingBalanceCents, sumTransactionsByType(database, childId, monthRange)),
    firstMonth: toYearMonth(getEarlierDate(ledgerRange.fromDate, today)),
    lastMonth: toYearMonth(getLaterDate(ledgerRange.toDate, today)),
  };
}

/** Opens the share sheet with the child's whole ledger as a CSV file. */
export function shareLedgerCsv(context: ServiceContext, childId: string, labels: LedgerCsvLabels): Promise<void> {
  return runWithErrorCode('share_failed', () => {
    const nameWords = getChild(context, childId).name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    return context.files.shareFile({
      fileName: `${['centling', ...nameWords, getToday(context)].join('-')}.csv`,
      mimeType: 'text/csv',
      text: formatLedgerCsv(selectChildTransactions(context.database, childId), labels),
    });
  });
}
