import { MAX_BALANCE_CENTS, parseAmountCents, parseRateBasisPoints } from '@/domain/money';

import { createNumberFormatters } from '../numberFormatters';

function createFormatters(languageTag = 'en-US', currencySymbol = '$', decimalSeparator = '.') {
  return createNumberFormatters({ languageTag, decimalSeparator, currencySymbol: null, weekStart: 0 }, currencySymbol);
}

describe('formatMoney', () => {
  it.each([
    ['en-US', '$', '$1,234,567.50'],
    ['en-AU', '$', '$1,234,567.50'],
    ['en-IN', '₹', '₹12,34,567.50'],
    ['de-DE', '€', '1.234.567,50\u00A0€'],
    ['fr-FR', '€', '1\u202F234\u202F567,50\u00A0€'],
    ['pt-BR', 'R$', 'R$\u00A01.234.567,50'],
    ['fa-IR', '$', '$۱٬۲۳۴٬۵۶۷٫۵۰'],
  ])('follows %s with the symbol %s', (languageTag, currencySymbol, expected) => {
    expect(createFormatters(languageTag, currencySymbol).formatMoney(123_456_750)).toBe(expected);
  });

  it('separates a symbol of letters from the digits', () => {
    expect(createFormatters('en-US', 'CHF').formatMoney(250)).toBe('CHF\u00A02.50');
  });

  it('keeps every cent of the maximum balance', () => {
    expect(createFormatters().formatMoney(MAX_BALANCE_CENTS)).toBe('$99,999,999.99');
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [250, '+$2.50'],
    [-600, '−$6.00'],
    [0, '$0.00'],
    [-0, '$0.00'],
  ])('formats %d cents as %s', (amountCents, expected) => {
    expect(createFormatters().formatSignedMoney(amountCents)).toBe(expected);
  });
});

describe('formatCompactMoney', () => {
  it.each([
    [1050, '$10.50'],
    [40_000, '$400'],
    [150_000, '$1,500'],
    [1_250_000, '$12.5K'],
    [250_000_000, '$2.5M'],
  ])('formats %d cents as %s', (amountCents, expected) => {
    expect(createFormatters().formatCompactMoney(amountCents)).toBe(expected);
  });
});

describe('formatShortMoney', () => {
  it.each([
    [999_999, '$9,999.99'],
    [1_000_000, '$10K'],
  ])('formats %d cents as %s', (amountCents, expected) => {
    expect(createFormatters().formatShortMoney(amountCents)).toBe(expected);
  });
});

describe('formatPartialMoney', () => {
  it.each([
    ['', '$0'],
    ['1234', '$1,234'],
    ['1234.', '$1,234.'],
    ['1234.0', '$1,234.0'],
    ['1234.05', '$1,234.05'],
  ])('formats %j as %s', (amountText, expected) => {
    expect(createFormatters().formatPartialMoney(amountText)).toBe(expected);
  });

  it('uses the separators of the locale', () => {
    expect(createFormatters('de-DE', '€', ',').formatPartialMoney('1234.5')).toBe('1.234,5\u00A0€');
  });
});

describe('formatRate', () => {
  it.each([
    ['en-US', '7.25%'],
    ['de-DE', '7,25\u00A0%'],
    ['pt-BR', '7,25%'],
  ])('follows %s', (languageTag, expected) => {
    expect(createFormatters(languageTag).formatRate(725)).toBe(expected);
  });
});

describe('formatShare', () => {
  it.each([
    [0, '0%'],
    [0.714, '71%'],
    [0.999, '99%'],
    [1, '100%'],
  ])('formats %d as %s', (share, expected) => {
    expect(createFormatters().formatShare(share)).toBe(expected);
  });
});

describe.each([
  ['en-IN', '.'],
  ['de-DE', ','],
  ['ar-EG', '٫'],
])('initial field values in %s', (languageTag, decimalSeparator) => {
  const { formatAmountInput, formatRateInput } = createFormatters(languageTag, '$', decimalSeparator);

  it('parse back to the same amount', () => {
    expect(parseAmountCents(formatAmountInput(123_450))).toBe(123_450);
  });

  it('parse back to the same rate', () => {
    expect(parseRateBasisPoints(formatRateInput(725))).toBe(725);
  });
});

describe('currencyAffix', () => {
  it.each([
    ['en-AU', { prefix: '$' }],
    ['fr-FR', { suffix: '$' }],
  ])('follows the position of the symbol in %s', (languageTag, expected) => {
    expect(createFormatters(languageTag).currencyAffix).toEqual(expected);
  });
});
