import {
  addCalendarMonths,
  addLocalDays,
  countDaysBetween,
  getMonthRange,
  getWeekday,
  listDates,
  listWeekdays,
  toLocalDate,
} from '../dates';

describe.each([
  ['the start of daylight saving in the United States', '2027-03-13', '2027-03-14', '2027-03-15'],
  ['the end of daylight saving in the United States', '2027-11-06', '2027-11-07', '2027-11-08'],
  ['the end of daylight saving in Chile', '2027-04-03', '2027-04-04', '2027-04-05'],
  ['the start of daylight saving in Chile', '2027-09-04', '2027-09-05', '2027-09-06'],
  ['a leap day', '2028-02-28', '2028-02-29', '2028-03-01'],
  ['a new year', '2027-12-31', '2028-01-01', '2028-01-02'],
])('dates across %s', (_, fromDate, middleDate, toDate) => {
  it('lists each day once', () => {
    expect(listDates({ fromDate, toDate })).toEqual([fromDate, middleDate, toDate]);
  });

  it('steps by calendar days in both directions', () => {
    expect([addLocalDays(middleDate, -1), addLocalDays(middleDate, 1)]).toEqual([fromDate, toDate]);
  });

  it('counts whole days', () => {
    expect(countDaysBetween(fromDate, toDate)).toBe(2);
  });
});

it.each(['00:00:00', '23:59:59'])('keeps the local date at %s', (time) => {
  expect(toLocalDate(new Date(`2027-01-11T${time}`).toISOString())).toBe('2027-01-11');
});

it('puts Sunday 1 August in column seven when the week starts on Monday', () => {
  expect(listWeekdays(1).indexOf(getWeekday('2027-08-01')) + 1).toBe(7);
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2028-02')).toEqual({ fromDate: '2028-02-01', toDate: '2028-02-29' });
});

it('steps from January back to December', () => {
  expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
});
