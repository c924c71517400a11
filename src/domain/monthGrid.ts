import { countDaysToWeekday, DAYS_PER_WEEK, getMonthRange, getWeekday, listDates } from './dates';
import type { LocalDate, YearMonth } from './types';

/** Returns the month as rows of seven cells. Cells outside the month are `null`. */
export function buildMonthGrid(month: YearMonth, weekStart: number): (LocalDate | null)[][] {
  const range = getMonthRange(month);
  const dates = listDates(range);
  const leadingCellCount = countDaysToWeekday(weekStart, getWeekday(range.fromDate));
  const rowCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);

  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) => dates[rowIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
