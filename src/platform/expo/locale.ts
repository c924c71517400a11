import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../types';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, decimalSeparator, currencySymbol }] = getLocales();
  const [{ firstWeekday }] = getCalendars();

  return {
    languageTag,
    decimalSeparator: decimalSeparator ?? '.',
    currencySymbol,
    // firstWeekday counts from Sunday = 1, and weekStart from Sunday = 0.
    weekStart: (firstWeekday ?? Weekday.SUNDAY) - 1,
  };
}
