import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import type { DateRange, LocalDate, Timestamp, YearMonth } from './types';

export const DAYS_PER_WEEK = 7;
export const DAYS_PER_YEAR = 365;
export const MONTHS_PER_YEAR = 12;

export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the first instant of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)));
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** The result is negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(toDate), parseLocalDate(fromDate));
}

export function listDates({ fromDate, toDate }: DateRange): LocalDate[] {
  const firstDay = parseLocalDate(fromDate);
  const dayCount = Math.max(countDaysBetween(fromDate, toDate) + 1, 0);
  return Array.from({ length: dayCount }, (_, dayOffset) => toLocalDate(addDays(firstDay, dayOffset)));
}

export function getWeekday(date: LocalDate): number {
  return parseLocalDate(date).getDay();
}

export function compareDates(first: LocalDate, second: LocalDate): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function toYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function addCalendarMonths(month: YearMonth, monthCount: number): YearMonth {
  return toYearMonth(toLocalDate(addMonths(parseLocalDate(`${month}-01`), monthCount)));
}

export function getMonthRange(month: YearMonth): DateRange {
  const fromDate = `${month}-01`;
  return { fromDate, toDate: toLocalDate(lastDayOfMonth(parseLocalDate(fromDate))) };
}

/** Returns the seven weekdays in display order, beginning with `weekStart`. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK);
}

/** Returns the days, 0 to 6, from `fromWeekday` forward to `toWeekday`. */
export function countDaysToWeekday(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
