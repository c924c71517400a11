import type { DeviceLocale } from '@/platform/types';

/** Not every browser has `getWeekInfo`. Its `firstDay` counts from Monday = 1 to Sunday = 7. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export function readBrowserLocale(): DeviceLocale {
  const numberFormat = new Intl.NumberFormat();
  const languageTag = numberFormat.resolvedOptions().locale;
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);

  return {
    languageTag,
    decimalSeparator: numberFormat.formatToParts(0.5).find((part) => part.type === 'decimal')?.value ?? '.',
    // Browsers do not expose the region's currency.
    currencySymbol: null,
    weekStart: (locale.getWeekInfo?.().firstDay ?? 7) % 7,
  };
}
