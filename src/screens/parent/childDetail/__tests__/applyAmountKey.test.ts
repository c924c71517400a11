import { applyAmountKey } from '../applyAmountKey';

it.each([
  ['appends a digit', '1', '2', '12'],
  ['replaces a leading zero', '0', '5', '5'],
  ['adds a zero before a leading separator', '', 'decimal', '0.'],
  ['ignores a second separator', '1.5', 'decimal', '1.5'],
  ['ignores a third decimal', '1.25', '9', '1.25'],
  ['ignores a ninth whole digit', '99999999', '9', '99999999'],
  ['deletes the last character', '1.', 'backspace', '1'],
] as const)('%s', (_title, amountText, key, expected) => {
  expect(applyAmountKey(amountText, key)).toBe(expected);
});
