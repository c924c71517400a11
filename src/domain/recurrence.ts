import { millisecondsInDay } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { countDaysToWeekday, DAYS_PER_WEEK, listDates, MONTHS_PER_YEAR, parseLocalDate } from './dates';
import type { ChoreSchedule, DateRange, LocalDate, Recurrence } from './types';

/** A date with the calendar fields that schedules read, computed once and shared by every chore. */
interface CalendarDay {
  date: LocalDate;
  /** Consecutive dates have consecutive indexes. */
  dayIndex: number;
  /** Consecutive months have consecutive indexes. */
  monthIndex: number;
  weekday: number;
  dayOfMonth: number;
  daysInMonth: number;
}

/** Returns a day's occurrence number, counted from 0 at `startDate`, or `null` if the chore does not occur on it. */
type OccurrenceIndexer = (day: CalendarDay) => number | null;

function toCalendarDay(date: LocalDate): CalendarDay {
  const day = parseLocalDate(date);
  return {
    date,
    // UTC has no daylight saving time, so the quotient is a whole number.
    dayIndex: Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) / millisecondsInDay,
    monthIndex: day.getFullYear() * MONTHS_PER_YEAR + day.getMonth(),
    weekday: day.getDay(),
    dayOfMonth: day.getDate(),
    daysInMonth: getDaysInMonth(day),
  };
}

export function listCalendarDays(range: DateRange): CalendarDay[] {
  return listDates(range).map(toCalendarDay);
}

export function requiresWeekdays(recurrence: Recurrence): boolean {
  return recurrence === 'weekly' || recurrence === 'biweekly';
}

/** The chore occurs on `weekdays` within the first seven days of each period. */
function createWeekdayIndexer(start: CalendarDay, weekdays: number[], periodDays: number): OccurrenceIndexer {
  const offsets = weekdays
    .map((weekday) => countDaysToWeekday(start.weekday, weekday))
    .sort((first, second) => first - second);

  return (day) => {
    const elapsedDays = day.dayIndex - start.dayIndex;
    const indexInPeriod = offsets.indexOf(elapsedDays % periodDays);
    return indexInPeriod === -1 ? null : Math.floor(elapsedDays / periodDays) * offsets.length + indexInPeriod;
  };
}

function createIndexer({ startDate, recurrence, weekdays }: ChoreSchedule): OccurrenceIndexer {
  if (recurrence === 'none') {
    return (day) => (day.date === startDate ? 0 : null);
  }

  const start = toCalendarDay(startDate);
  switch (recurrence) {
    case 'daily':
      return (day) => day.dayIndex - start.dayIndex;
    case 'weekly':
      return createWeekdayIndexer(start, weekdays, DAYS_PER_WEEK);
    case 'biweekly':
      return createWeekdayIndexer(start, weekdays, 2 * DAYS_PER_WEEK);
    case 'monthly':
      return (day) =>
        day.dayOfMonth === Math.min(start.dayOfMonth, day.daysInMonth) ? day.monthIndex - start.monthIndex : null;
  }
}

interface ScheduledDay {
  date: LocalDate;
  /** Counted from 0 at the first occurrence on or after `startDate`. */
  occurrenceIndex: number;
}

export function listScheduledDays(schedule: ChoreSchedule, days: CalendarDay[]): ScheduledDay[] {
  const getOccurrenceIndex = createIndexer(schedule);
  const scheduledDays: ScheduledDay[] = [];
  for (const day of days) {
    const occurrenceIndex = day.date < schedule.startDate ? null : getOccurrenceIndex(day);
    if (occurrenceIndex !== null) {
      scheduledDays.push({ date: day.date, occurrenceIndex });
    }
  }
  return scheduledDays;
}

export function listOccurrenceDates(schedule: ChoreSchedule, range: DateRange): LocalDate[] {
  return listScheduledDays(schedule, listCalendarDays(range)).map((day) => day.date);
}
