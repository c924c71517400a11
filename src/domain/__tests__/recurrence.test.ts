import * as fc from 'fast-check';

import { listCalendarDays, listOccurrenceDates, listScheduledDays } from '../recurrence';
import { type ChoreSchedule, RECURRENCES } from '../types';

describe('listOccurrenceDates', () => {
  it.each<[string, ChoreSchedule, string, string[]]>([
    [
      'a one-time chore once',
      { recurrence: 'none', startDate: '2027-01-06', weekdays: [] },
      '2027-03-01',
      ['2027-01-06'],
    ],
    [
      'a daily chore from its start date',
      { recurrence: 'daily', startDate: '2027-01-06', weekdays: [] },
      '2027-01-08',
      ['2027-01-06', '2027-01-07', '2027-01-08'],
    ],
    [
      'a weekly chore on its weekdays',
      { recurrence: 'weekly', startDate: '2027-01-06', weekdays: [0, 1] },
      '2027-01-17',
      ['2027-01-10', '2027-01-11', '2027-01-17'],
    ],
    [
      'a biweekly chore in days 0 to 6 and 14 to 20',
      { recurrence: 'biweekly', startDate: '2027-01-06', weekdays: [2, 3] },
      '2027-02-02',
      ['2027-01-06', '2027-01-12', '2027-01-20', '2027-01-26'],
    ],
    [
      'a monthly chore on the last day of a shorter month',
      { recurrence: 'monthly', startDate: '2027-01-31', weekdays: [] },
      '2027-04-30',
      ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
    ],
  ])('schedules %s', (_, schedule, toDate, expectedDates) => {
    expect(listOccurrenceDates(schedule, { fromDate: '2027-01-01', toDate })).toEqual(expectedDates);
  });
});

/** Counts from 1 January 2027 in UTC, independently of the date functions under test. */
function formatDayOffset(dayOffset: number): string {
  return new Date(Date.UTC(2027, 0, 1 + dayOffset)).toISOString().slice(0, 10);
}

function isScheduled({ recurrence, weekdays, startDate }: ChoreSchedule, dayOffset: number, elapsedDays: number) {
  const day = new Date(formatDayOffset(dayOffset));
  const startDayOfMonth = new Date(startDate).getUTCDate();
  const isLastDayOfMonth = formatDayOffset(dayOffset + 1).endsWith('-01');
  switch (recurrence) {
    case 'none':
      return elapsedDays === 0;
    case 'daily':
      return true;
    case 'weekly':
      return weekdays.includes(day.getUTCDay());
    case 'biweekly':
      return weekdays.includes(day.getUTCDay()) && elapsedDays % 14 < 7;
    case 'monthly':
      return day.getUTCDate() === startDayOfMonth || (isLastDayOfMonth && day.getUTCDate() < startDayOfMonth);
  }
}

it('numbers occurrences as a day-by-day count from the start date does', () => {
  const scenarios = fc.record({
    recurrence: fc.constantFrom(...RECURRENCES),
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
    startOffset: fc.nat(430),
    fromOffset: fc.nat(800),
  });

  const property = fc.property(scenarios, ({ recurrence, weekdays, startOffset, fromOffset }) => {
    const schedule = { recurrence, weekdays, startDate: formatDayOffset(startOffset) };
    const range = { fromDate: formatDayOffset(fromOffset), toDate: formatDayOffset(fromOffset + 45) };
    const expectedDays = Array.from({ length: fromOffset + 46 }, (_, offset) => offset)
      .filter((offset) => offset >= startOffset && isScheduled(schedule, offset, offset - startOffset))
      .map((offset, occurrenceIndex) => ({ date: formatDayOffset(offset), occurrenceIndex }))
      .filter(({ date }) => date >= range.fromDate);

    expect(listScheduledDays(schedule, listCalendarDays(range))).toEqual(expectedDays);
  });

  fc.assert(property, { seed: 2027, numRuns: 300 });
});
