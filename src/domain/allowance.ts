import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { addLocalDays, countDaysToWeekday, DAYS_PER_WEEK, getLaterDate, getWeekday, parseLocalDate } from './dates';
import type { AllowanceSchedule, LocalDate } from './types';

const MAX_DAYS_PER_MONTH = 31;

type AllowanceTiming = Pick<AllowanceSchedule, 'allowanceFreq' | 'allowanceDay'>;

function listWeeklyOffsets(weekday: number, afterDate: LocalDate, dayCount: number): number[] {
  const offsets: number[] = [];
  for (let offset = countDaysToWeekday(getWeekday(afterDate), weekday); offset <= dayCount; offset += DAYS_PER_WEEK) {
    offsets.push(offset);
  }
  return offsets;
}

function listMonthlyOffsets(dayOfMonth: number, afterDate: LocalDate, dayCount: number): number[] {
  const origin = parseLocalDate(afterDate);
  const offsets: number[] = [];
  let offset = dayOfMonth - origin.getDate();
  for (let monthIndex = origin.getMonth(); offset <= dayCount; monthIndex += 1) {
    offsets.push(offset);
    offset += getDaysInMonth(new Date(origin.getFullYear(), monthIndex));
  }
  return offsets;
}

/** Returns the payments due in the `dayCount` days after `afterDate`, as ascending day offsets from it. */
export function listAllowanceOffsets(timing: AllowanceTiming, afterDate: LocalDate, dayCount: number): number[] {
  if (timing.allowanceFreq === 'none') {
    return [];
  }
  const listOffsets = timing.allowanceFreq === 'weekly' ? listWeeklyOffsets : listMonthlyOffsets;
  return listOffsets(timing.allowanceDay, afterDate, dayCount).filter((offset) => offset > 0);
}

/** Returns `null` when there is no allowance. `lastAllowanceDate` is later than `today` while the clock is behind. */
export function getNextAllowanceDate(
  timing: AllowanceTiming,
  today: LocalDate,
  lastAllowanceDate: LocalDate = today,
): LocalDate | null {
  const settledDate = getLaterDate(today, lastAllowanceDate);
  const [nextOffset] = listAllowanceOffsets(timing, settledDate, MAX_DAYS_PER_MONTH);
  return nextOffset === undefined ? null : addLocalDays(settledDate, nextOffset);
}
