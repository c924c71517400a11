import { childrenTable } from '@/db/children';
import { selectRowById, updateRowById } from '@/db/sql';
import { selectLastSequence } from '@/db/transactions';
import { sumEarningsByType } from '@/db/transactionTotals';
import { sumValues } from '@/domain/collections';
import type { EarningsTotal } from '@/domain/ledger';

import { runLedgerTransaction } from './accrual';
import type { ServiceContext } from './context';

export interface EarningsSummary {
  totalCents: number;
  sources: EarningsTotal[];
}

/** The caller opens the database transaction. */
export function markLedgerSeen({ database }: ServiceContext, childId: string): void {
  updateRowById(database, childrenTable, childId, { lastSeenSequence: selectLastSequence(database, childId) });
}

/** Returns what came in since the previous visit, or `null` when that is nothing or interest alone. */
export function recordChildVisit(context: ServiceContext, childId: string): EarningsSummary | null {
  return runLedgerTransaction(context, () => {
    const { lastSeenSequence } = selectRowById(context.database, childrenTable, childId);
    const sources = sumEarningsByType(context.database, childId, lastSeenSequence);
    markLedgerSeen(context, childId);

    if (sources.every((source) => source.type === 'interest')) {
      return null;
    }
    return { totalCents: sumValues(sources, (source) => source.amountCents), sources };
  });
}
