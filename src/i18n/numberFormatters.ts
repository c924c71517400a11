import { BASIS_POINTS_PER_UNIT, CENTS_PER_UNIT, formatPlainAmount, parseAmountCents } from '@/domain/money';
import type { DeviceLocale } from '@/platform/types';

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '−';
const MIN_ABBREVIATED_CENTS = 1_000_000;

export interface NumberFormatters {
  /** `1,234.50` */
  formatAmount: (amountCents: number) => string;
  /** `$1,234.50` */
  formatMoney: (amountCents: number) => string;
  /** `+$2.50` or `−$6.00` */
  formatSignedMoney: (amountCents: number) => string;
  /** `$1,500` or `$12.5K`, for chart axes. */
  formatCompactMoney: (amountCents: number) => string;
  /** `$9,999.99` or, from 10,000 up, `$12.35K`, for a figure in a narrow space. */
  formatShortMoney: (amountCents: number) => string;
  /** `1234.50`, as a text field's initial value. */
  formatAmountInput: (amountCents: number) => string;
  /** `36.5`, as a text field's initial value. */
  formatRateInput: (basisPoints: number) => string;
  /** `36.5%` */
  formatRate: (basisPoints: number) => string;
  /** `71%` for 0.714. Only a complete share reads 100%. */
  formatShare: (share: number) => string;
  /** `$1,234.5` for the keypad text `1234.5`, with only the decimals typed so far. */
  formatPartialMoney: (amountText: string) => string;
  /** The `prefix` or `suffix` prop for an amount's text field. */
  currencyAffix: { prefix: string } | { suffix: string };
}

export function createNumberFormatters(locale: DeviceLocale, currencySymbol: string): NumberFormatters {
  const { languageTag, decimalSeparator } = locale;
  const amountFormat = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const shortFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent', maximumFractionDigits: 2 });

  // Hermes on iOS lacks formatToParts, so the symbol's position is read from a formatted sample.
  const sample = new Intl.NumberFormat(languageTag, { style: 'currency', currency: 'EUR' }).format(1);
  // In a right-to-left locale the sample starts with a direction mark.
  const isSymbolFirst = /^[\u200E\u200F]*(€|EUR)/.test(sample);
  const prefixGap = /^€\s/.test(sample) || /\p{L}$/u.test(currencySymbol) ? NO_BREAK_SPACE : '';

  function attachCurrencySymbol(amountText: string): string {
    return isSymbolFirst ? currencySymbol + prefixGap + amountText : amountText + NO_BREAK_SPACE + currencySymbol;
  }

  function formatAmount(amountCents: number): string {
    return amountFormat.format(amountCents / CENTS_PER_UNIT);
  }

  function formatMoney(amountCents: number): string {
    return (amountCents < 0 ? MINUS_SIGN : '') + attachCurrencySymbol(formatAmount(Math.abs(amountCents)));
  }

  function formatPartialMoney(amountText: string): string {
    const [, decimals] = amountText.split('.');
    const untypedLength = decimals === undefined ? '.00'.length : '00'.length - decimals.length;
    const fullText = formatAmount(parseAmountCents(amountText) ?? 0);
    return attachCurrencySymbol(fullText.slice(0, fullText.length - untypedLength));
  }

  // Hermes on iOS also lacks compact notation.
  function formatCompactAmount(amountCents: number): string {
    const units = amountCents / CENTS_PER_UNIT;
    if (units >= 1_000_000) {
      return `${shortFormat.format(units / 1_000_000)}M`;
    }
    if (amountCents >= MIN_ABBREVIATED_CENTS) {
      return `${shortFormat.format(units / 1000)}K`;
    }
    return Number.isInteger(units) ? shortFormat.format(units) : formatAmount(amountCents);
  }

  function formatCompactMoney(amountCents: number): string {
    return attachCurrencySymbol(formatCompactAmount(amountCents));
  }

  return {
    formatAmount,
    formatMoney,
    formatSignedMoney: (amountCents) => (amountCents > 0 ? '+' : '') + formatMoney(amountCents),
    formatCompactMoney,
    formatShortMoney: (amountCents) =>
      amountCents < MIN_ABBREVIATED_CENTS ? formatMoney(amountCents) : formatCompactMoney(amountCents),
    formatAmountInput: (amountCents) => formatPlainAmount(amountCents).replace('.', decimalSeparator),
    formatRateInput: (basisPoints) => String(basisPoints / 100).replace('.', decimalSeparator),
    formatRate: (basisPoints) => percentFormat.format(basisPoints / BASIS_POINTS_PER_UNIT),
    formatShare: (share) => percentFormat.format(Math.min(Math.round(share * 100), share < 1 ? 99 : 100) / 100),
    formatPartialMoney,
    currencyAffix: isSymbolFirst ? { prefix: currencySymbol } : { suffix: currencySymbol },
  };
}
