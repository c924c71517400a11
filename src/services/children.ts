import { childrenTable, deleteChildRow } from '@/db/children';
import { removeAssignee } from '@/db/chores';
import { selectFamily } from '@/db/family';
import { insertRows, selectAllRows, selectRowById, updateRowById } from '@/db/sql';
import { getLastProcessedDate } from '@/domain/accrual';
import { type ChildProfile, childProfileSchema, type NewChild, newChildSchema } from '@/domain/schemas/child';
import { parseInput } from '@/domain/schemas/parseInput';
import type { Child } from '@/domain/types';

import { runLedgerTransaction } from './accrual';
import { getTimestamp, type ServiceContext } from './context';
import { markLedgerSeen } from './earnings';
import { postTransactions } from './posting';

export function listChildren(context: ServiceContext): Child[] {
  return selectAllRows(context.database, childrenTable);
}

export function getChild(context: ServiceContext, childId: string): Child {
  return selectRowById(context.database, childrenTable, childId);
}

/** Records a starting balance as a deposit, which the earnings summary does not announce. Returns the child's id. */
export function createChild(context: ServiceContext, input: NewChild): string {
  const { startingBalanceCents, ...profile } = parseInput(newChildSchema, input);

  return runLedgerTransaction(context, () => {
    const child: Child = {
      ...profile,
      id: context.crypto.createId(),
      // This is today unless the clock is behind, in which case correcting the clock must not pay back allowances.
      lastAllowanceDate: getLastProcessedDate(selectFamily(context.database).lastAccrualDate),
      skippedAllowanceCount: 0,
      skippedAllowanceCents: 0,
      balanceCents: 0,
      interestRemainderMicro: 0,
      lastSeenSequence: 0,
      createdAt: getTimestamp(context),
    };
    insertRows(context.database, childrenTable, [child]);

    if (startingBalanceCents > 0) {
      postTransactions(context, child.id, [{ type: 'deposit', amountCents: startingBalanceCents }]);
      markLedgerSeen(context, child.id);
    }
    return child.id;
  });
}

/** Past days are settled on the old values first, so neither a new rate nor a new schedule applies retroactively. */
export function updateChild(context: ServiceContext, childId: string, changes: Partial<ChildProfile>): void {
  runLedgerTransaction(context, () => {
    const profile = parseInput(childProfileSchema, { ...getChild(context, childId), ...changes });
    updateRowById(context.database, childrenTable, childId, profile);
  });
}

/** Deletes the child's rows, and removes the child from every chore's assignees. */
export function deleteChild(context: ServiceContext, childId: string): void {
  runLedgerTransaction(context, () => {
    removeAssignee(context.database, childId);
    deleteChildRow(context.database, childId);
  });
}

export function dismissSkippedAllowances(context: ServiceContext, childId: string): void {
  updateRowById(context.database, childrenTable, childId, { skippedAllowanceCount: 0, skippedAllowanceCents: 0 });
}
