import type { TFunction } from 'i18next';

import { addLocalDays, DAYS_PER_WEEK, DAYS_PER_YEAR, MONTHS_PER_YEAR } from '@/domain/dates';
import type { LocalDate, YearMonth } from '@/domain/types';

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

const DATE_STYLES = {
  /** Mon, Jan 4 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 4, 2027 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Monday, January 4 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  monthDay: { month: 'long', day: 'numeric' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatters {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** `Today`, `Yesterday`, `Tomorrow`, `Mon, Jan 4` or, in another year, `Dec 25, 2026`. */
  formatRelativeDate: (date: LocalDate) => string;
  /** `January 2027` */
  formatMonth: (month: YearMonth) => string;
  formatWeekday: (weekday: number, style?: 'weekday' | 'shortWeekday' | 'narrowWeekday') => string;
  /** A rounded length of time, such as `9 weeks` or `3½ years`. */
  formatDuration: (dayCount: number) => string;
}

function formatDuration(dayCount: number, t: TFunction): string {
  const yearCount = dayCount / DAYS_PER_YEAR;
  if (dayCount < 2 * DAYS_PER_WEEK) {
    return t('time.days', { count: dayCount });
  }
  if (yearCount < 0.25) {
    return t('time.weeks', { count: Math.round(dayCount / DAYS_PER_WEEK) });
  }
  if (yearCount < 1.95) {
    return t('time.months', { count: Math.round(yearCount * MONTHS_PER_YEAR) });
  }
  const halfYearCount = Math.round(yearCount * 2);
  const count = Math.floor(halfYearCount / 2);
  return halfYearCount % 2 === 0 ? t('time.years', { count }) : t('time.yearsAndHalf', { count });
}

export function createDateFormatters(languageTag: string, today: LocalDate, t: TFunction): DateFormatters {
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const relativeNames = {
    [addLocalDays(today, -1)]: t('time.yesterday'),
    [today]: t('time.today'),
    [addLocalDays(today, 1)]: t('time.tomorrow'),
  };

  // A date-only string parses as UTC midnight, so formatting in UTC shows the same day in every time zone.
  function formatDate(date: LocalDate, style: DateStyle): string {
    formats[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return formats[style].format(new Date(date));
  }

  return {
    formatDate,
    formatRelativeDate: (date) => {
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return relativeNames[date] ?? formatDate(date, isThisYear ? 'short' : 'medium');
    },
    formatMonth: (month) => formatDate(`${month}-01`, 'monthYear'),
    formatWeekday: (weekday, style = 'weekday') => formatDate(addLocalDays(REFERENCE_SUNDAY, weekday), style),
    formatDuration: (dayCount) => formatDuration(dayCount, t),
  };
}
