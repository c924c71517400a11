import { childrenTable, recomputeBalance } from '@/db/children';
import { insertRows, selectRowById } from '@/db/sql';
import { selectLastSequence, transactionsTable } from '@/db/transactions';
import { sumValues } from '@/domain/collections';
import { assertBalanceChange } from '@/domain/ledger';
import type { Transaction } from '@/domain/types';

import { getTimestamp, getToday, type ServiceContext } from './context';

/** `occurredOn` defaults to today. A caller that links another row to the transaction supplies its `id`. */
type Posting = Pick<Transaction, 'type' | 'amountCents'> &
  Partial<Pick<Transaction, 'id' | 'note' | 'claimId' | 'voidsId' | 'occurredOn'>>;

/**
 * The only function that adds to a ledger: it checks the balance limits, inserts the rows and recomputes the cached
 * balance. The caller opens the database transaction.
 */
export function postTransactions(context: ServiceContext, childId: string, postings: Posting[]): void {
  if (postings.length === 0) {
    return;
  }

  const { database } = context;
  const { balanceCents } = selectRowById(database, childrenTable, childId);
  const changeCents = sumValues(postings, (posting) => posting.amountCents);
  assertBalanceChange(balanceCents, changeCents);

  const firstSequence = selectLastSequence(database, childId) + 1;
  const today = getToday(context);
  const createdAt = getTimestamp(context);
  const transactions = postings.map((posting, index): Transaction => ({
    id: posting.id ?? context.crypto.createId(),
    childId,
    sequence: firstSequence + index,
    type: posting.type,
    amountCents: posting.amountCents,
    note: posting.note ?? '',
    claimId: posting.claimId ?? null,
    voidsId: posting.voidsId ?? null,
    occurredOn: posting.occurredOn ?? today,
    createdAt,
  }));

  insertRows(database, transactionsTable, transactions);
  recomputeBalance(database, childId);
}
