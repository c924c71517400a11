import { getLastProcessedDate } from './accrual';
import { countDaysBetween, toLocalDate } from './dates';
import type { Family, LocalDate } from './types';

/** Travel across time zones can set the local date back by up to this many days. */
const MAX_TRAVEL_DAYS = 2;
const BACKUP_INTERVAL_DAYS = 30;

/** Returns the last processed day if the clock is further behind it than travel explains, and otherwise `null`. */
export function findClockWarningDate(family: Family, today: LocalDate): LocalDate | null {
  const lastProcessedDate = getLastProcessedDate(family.lastAccrualDate);
  return countDaysBetween(today, lastProcessedDate) > MAX_TRAVEL_DAYS ? lastProcessedDate : null;
}

export function isBackupDue(family: Family, today: LocalDate): boolean {
  return countDaysBetween(family.lastExportDate ?? toLocalDate(family.createdAt), today) >= BACKUP_INTERVAL_DAYS;
}
