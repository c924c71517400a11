import { i18n } from '..';
import { createDateFormatters } from '../dateFormatters';

function createFormatters(languageTag = 'en-US') {
  return createDateFormatters(languageTag, '2027-01-01', i18n.t);
}

describe('formatDate', () => {
  it.each([
    ['en-US', 'January 4'],
    ['en-AU', '4 January'],
    ['en-IN', '4 January'],
    ['de-DE', '4. Januar'],
    ['fr-FR', '4 janvier'],
    ['pt-BR', '4 de janeiro'],
  ])('follows %s', (languageTag, expected) => {
    expect(createFormatters(languageTag).formatDate('2027-01-04', 'monthDay')).toBe(expected);
  });
});

describe('formatMonth', () => {
  it('names the Gregorian year in a locale with another default calendar', () => {
    expect(createFormatters('th-TH').formatMonth('2027-01')).toContain('2027');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2026-12-25', 'Dec 25, 2026'],
    ['2026-12-31', 'Yesterday'],
    ['2027-01-01', 'Today'],
    ['2027-01-02', 'Tomorrow'],
    ['2027-01-04', 'Mon, Jan 4'],
  ])('formats %s as %s on 1 January 2027', (date, expected) => {
    expect(createFormatters().formatRelativeDate(date)).toBe(expected);
  });
});

describe('formatWeekday', () => {
  it.each([
    [0, 'Sunday'],
    [6, 'Saturday'],
  ])('formats weekday %d as %s', (weekday, expected) => {
    expect(createFormatters().formatWeekday(weekday)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [1, '1 day'],
    [13, '13 days'],
    [14, '2 weeks'],
    [91, '13 weeks'],
    [92, '3 months'],
    [700, '23 months'],
    [730, '2 years'],
    [1278, '3½ years'],
  ])('formats %d days as %s', (dayCount, expected) => {
    expect(createFormatters().formatDuration(dayCount)).toBe(expected);
  });
});
