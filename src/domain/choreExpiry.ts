import { getClaimWindow } from './claims';
import type { ChoreSchedule, LocalDate } from './types';

/** A one-time chore expires when its date leaves the claim window. A repeating chore never does. */
export function isChoreExpired({ recurrence, startDate }: ChoreSchedule, today: LocalDate): boolean {
  return recurrence === 'none' && startDate < getClaimWindow(today).fromDate;
}
