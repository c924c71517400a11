import { type EpochDay, getDayOfMonth, getWeekday, listDays } from './calendar';
import { assertRule, type ChoreTerms, getRow, type Model } from './state';

export const MAX_REWARD_CENTS = 999_999;

export function isScheduled(
  { startDay, recurrence, weekdays }: Pick<ChoreTerms, 'startDay' | 'recurrence' | 'weekdays'>,
  day: EpochDay,
): boolean {
  if (day < startDay) {
    return false;
  }
  switch (recurrence) {
    case 'none':
      return day === startDay;
    case 'daily':
      return true;
    case 'weekly':
      return weekdays.includes(getWeekday(day));
    case 'biweekly':
      return weekdays.includes(getWeekday(day)) && (day - startDay) % 14 < 7;
    case 'monthly': {
      const endsShorterMonth = getDayOfMonth(day + 1) === 1 && getDayOfMonth(day) < getDayOfMonth(startDay);
      return getDayOfMonth(day) === getDayOfMonth(startDay) || endsShorterMonth;
    }
  }
}

export function isAssigned(chore: ChoreTerms, childId: string, day: EpochDay): boolean {
  if (chore.assignmentMode !== 'rotation') {
    return chore.assignmentMode === 'all' || chore.assignees.includes(childId);
  }
  const earlierDays = listDays(chore.startDay, day - 1).filter((earlierDay) => isScheduled(chore, earlierDay));
  return chore.assignees[earlierDays.length % chore.assignees.length] === childId;
}

function assertValidTerms({ rewardCents, assignmentMode, assignees }: ChoreTerms): void {
  assertRule(rewardCents > 0 && rewardCents <= MAX_REWARD_CENTS, 'invalid_input');
  assertRule(assignmentMode === 'all' || assignees.length > 0, 'invalid_input');
}

export function createChore(model: Model, id: string, terms: ChoreTerms): void {
  assertValidTerms(terms);
  model.chores.push({ ...terms, id, archived: false, skippedDays: new Set() });
}

export function updateChore(model: Model, choreId: string, changes: Partial<ChoreTerms>): void {
  const chore = getRow(model.chores, choreId);
  Object.assign(chore, changes);
  assertValidTerms(chore);
}

export function skipOccurrence(model: Model, choreId: string, day: EpochDay): void {
  const chore = getRow(model.chores, choreId);
  assertRule(chore.recurrence !== 'none' && isScheduled(chore, day), 'not_scheduled');
  chore.skippedDays.add(day);
}

export function restoreOccurrence(model: Model, choreId: string, day: EpochDay): void {
  model.chores.find((chore) => chore.id === choreId)?.skippedDays.delete(day);
}
