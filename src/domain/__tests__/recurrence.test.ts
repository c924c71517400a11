import * as fc from 'fast-check';

import { formatDay, listDays, parseDay } from '@test/reliability/model/calendar';
import { isScheduled } from '@test/reliability/model/chores';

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

it('numbers occurrences as a day-by-day count from the start date does', () => {
  const scenarioArbitrary = fc.record({
    recurrence: fc.constantFrom(...RECURRENCES),
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
    startOffset: fc.nat(430),
    fromOffset: fc.nat(800),
  });

  const property = fc.property(scenarioArbitrary, ({ recurrence, weekdays, startOffset, fromOffset }) => {
    const startDay = parseDay('2027-01-01') + startOffset;
    const fromDay = parseDay('2027-01-01') + fromOffset;
    const toDay = fromDay + 45;
    const schedule = { recurrence, weekdays, startDate: formatDay(startDay) };
    const range = { fromDate: formatDay(fromDay), toDate: formatDay(toDay) };
    const expectedDays = listDays(startDay, toDay)
      .filter((day) => isScheduled({ recurrence, weekdays, startDay }, day))
      .map((day, occurrenceIndex) => ({ date: formatDay(day), occurrenceIndex }))
      .filter(({ date }) => date >= range.fromDate);

    expect(listScheduledDays(schedule, listCalendarDays(range))).toEqual(expectedDays);
  });

  fc.assert(property, { seed: 2027, numRuns: 300 });
});
