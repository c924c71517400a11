export const CENTS_PER_UNIT = 100;
export const BASIS_POINTS_PER_UNIT = 10_000;
export const MAX_BALANCE_CENTS = 9_999_999_999;

/** Each pattern captures the whole units, then the decimals. */
const AMOUNT_PATTERNS = [
  // 12, 12.5, 12,50, 12. and .5
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  // 1 234,56 and 1'234.56
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/,
  // 1,234.56 and the Indian 1,23,456.78
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d{0,2}))?$/,
  // 1.234,56
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
];

/** In `1,234` and `1.234` the separator marks thousands or decimals, depending on the writer. */
const AMBIGUOUS_AMOUNT_PATTERN = /^\d+[.,]\d{3}$/;

/** Converts the full-width and Arabic forms that localized keypads type, and no-break spaces, to ASCII. */
function normalizeNumerals(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E\s]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.')
    .replace(/\u066C/g, ' ');
}

/** Returns `null` unless `text` is an unambiguous, non-negative amount with at most two decimals. */
export function parseAmountCents(text: string): number | null {
  const amountText = normalizeNumerals(text).trim();
  if (!/\d/.test(amountText) || AMBIGUOUS_AMOUNT_PATTERN.test(amountText)) {
    return null;
  }

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find((result) => result !== null);
  if (!match) {
    return null;
  }

  const [, units = '', decimals = ''] = match;
  const amountCents = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(amountCents) ? amountCents : null;
}

/** A basis point is a hundredth of a percent, so a rate parses like an amount. */
export function parseRateBasisPoints(text: string): number | null {
  return parseAmountCents(text.replace(/%\s*$/, ''));
}

/** Formats cents independently of the locale, such as `-1234.50`. */
export function formatPlainAmount(amountCents: number): string {
  return (amountCents / CENTS_PER_UNIT).toFixed(2);
}
