import { insertChores, selectChore, selectChores, selectUnassignedChores, updateChoreRow } from '@/db/chores';
import { deleteSkippedOccurrence, insertSkippedOccurrence } from '@/db/skippedOccurrences';
import { runTransaction } from '@/db/sql';
import { isChoreExpired } from '@/domain/choreExpiry';
import { DomainError } from '@/domain/errors';
import { listOccurrenceDates } from '@/domain/recurrence';
import { type ChoreInput, choreInputSchema } from '@/domain/schemas/chore';
import { parseInput } from '@/domain/schemas/parseInput';
import type { Chore, OccurrenceKey } from '@/domain/types';

import { listChildren } from './children';
import { getTimestamp, getToday, type ServiceContext } from './context';

/** Returns every chore, including archived ones, oldest first. */
export function listChores(context: ServiceContext): Chore[] {
  return selectChores(context.database);
}

/** Returns the chores that have no assignee and are neither archived nor expired. */
export function listUnassignedChores(context: ServiceContext): Chore[] {
  const today = getToday(context);
  return selectUnassignedChores(context.database).filter((chore) => !isChoreExpired(chore, today));
}

export function getChore(context: ServiceContext, choreId: string): Chore {
  return selectChore(context.database, choreId);
}

function parseChoreInput(context: ServiceContext, input: ChoreInput): ChoreInput {
  const fields = parseInput(choreInputSchema, input);
  const childIds = listChildren(context).map((child) => child.id);
  const unknownId = fields.assignees.find((assignee) => !childIds.includes(assignee));
  if (unknownId !== undefined) {
    throw new DomainError('not_found', `assignee ${unknownId} does not exist`);
  }
  return fields;
}

/** Returns the chore's id. */
export function createChore(context: ServiceContext, input: ChoreInput): string {
  return runTransaction(context.database, () => {
    const fields = parseChoreInput(context, input);
    const id = context.crypto.createId();
    insertChores(context.database, [{ ...fields, id, archived: false, createdAt: getTimestamp(context) }]);
    return id;
  });
}

/** Keeps the chore's claims, and the amounts of invoices already sent. */
export function updateChore(context: ServiceContext, choreId: string, changes: Partial<ChoreInput>): void {
  runTransaction(context.database, () => {
    const chore = getChore(context, choreId);
    updateChoreRow(context.database, { ...chore, ...parseChoreInput(context, { ...chore, ...changes }) });
  });
}

/** An archived chore cannot be claimed. Its existing claims can still be invoiced and reviewed. */
export function setChoreArchived(context: ServiceContext, choreId: string, archived: boolean): void {
  runTransaction(context.database, () => {
    updateChoreRow(context.database, { ...getChore(context, choreId), archived });
  });
}

/** Closes one day of a repeating chore to new claims. Its existing claims and its rotation turn stay. */
export function skipOccurrence(context: ServiceContext, { choreId, occurrenceDate }: OccurrenceKey): void {
  runTransaction(context.database, () => {
    const chore = getChore(context, choreId);
    const scheduledDates = listOccurrenceDates(chore, { fromDate: occurrenceDate, toDate: occurrenceDate });
    if (chore.recurrence === 'none' || !scheduledDates.includes(occurrenceDate)) {
      throw new DomainError('not_scheduled', `chore ${choreId} does not repeat on ${occurrenceDate}`);
    }
    insertSkippedOccurrence(context.database, { choreId, occurrenceDate });
  });
}

export function restoreOccurrence(context: ServiceContext, occurrenceKey: OccurrenceKey): void {
  deleteSkippedOccurrence(context.database, occurrenceKey);
}
