import { type Calendar, getCalendars, getLocales, type Locale, Weekday } from 'expo-localization';

import { readDeviceLocale } from '../locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function mockDeviceSettings({ firstWeekday = null, ...locale }: Partial<Locale & Calendar>) {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
  jest.mocked(getCalendars).mockReturnValue([{ firstWeekday } as Calendar]);
}

it('reads the preferred locale', () => {
  const locale = { languageTag: 'de-DE', decimalSeparator: ',', currencySymbol: '€' };
  mockDeviceSettings(locale);

  expect(readDeviceLocale()).toMatchObject(locale);
});

it('defaults the decimal separator to a period', () => {
  mockDeviceSettings({ decimalSeparator: null });

  expect(readDeviceLocale().decimalSeparator).toBe('.');
});

it.each([
  [Weekday.SUNDAY, 0],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [null, 0],
])('converts firstWeekday %s to weekStart %s', (firstWeekday, expectedWeekStart) => {
  mockDeviceSettings({ firstWeekday });

  expect(readDeviceLocale().weekStart).toBe(expectedWeekStart);
});
