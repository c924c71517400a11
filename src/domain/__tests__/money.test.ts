import { formatPlainAmount, parseAmountCents, parseRateBasisPoints } from '../money';

describe('parseAmountCents', () => {
  it.each([
    ['3,75', 375],
    ['3.75', 375],
    [' 3.75 ', 375],
    ['4.35', 435],
    ['1.15', 115],
    ['5.', 500],
    ['.5', 50],
    [',5', 50],
    ['12', 1200],
    ['007', 700],
    ['0', 0],
    ['1,234.56', 123_456],
    ['1.234,56', 123_456],
    ['1 234,56', 123_456],
    ['1\u202F234,56', 123_456],
    ["1'234.56", 123_456],
    ['1,23,456.78', 12_345_678],
    ['1,234,567', 123_456_700],
    ['99,999,999.99', 9_999_999_999],
    ['３．７５', 375],
    ['٣٫٧٥', 375],
    ['١٬٢٣٤٫٥٦', 123_456],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  it('refuses superscript cents copied from a price label', () => {
    expect(parseAmountCents('19⁹⁹')).toBeNull();
  });

  it.each(['1,234', '1.234'])('refuses the ambiguous %j', (text) => {
    expect(parseAmountCents(text)).toBeNull();
  });

  it.each(['', ' ', '.', '-5', 'abc', '$5', '1e3', '3.7555', '1.2.3', '3 75', '12,34.56', '9'.repeat(20)])(
    'refuses %j',
    (text) => {
      expect(parseAmountCents(text)).toBeNull();
    },
  );
});

describe('parseRateBasisPoints', () => {
  it.each([
    ['5', 500],
    ['36,5', 3650],
    ['4.35%', 435],
    [' 10 % ', 1000],
    ['%', null],
    ['5.125', null],
  ])('reads %j as %j', (text, expectedBasisPoints) => {
    expect(parseRateBasisPoints(text)).toBe(expectedBasisPoints);
  });
});

describe('formatPlainAmount', () => {
  it.each([
    [0, '0.00'],
    [5, '0.05'],
    [-123_450, '-1234.50'],
    [9_999_999_999, '99999999.99'],
  ])('formats %i cents as %s', (amountCents, expectedText) => {
    expect(formatPlainAmount(amountCents)).toBe(expectedText);
  });
});
