import type { KeypadKey } from '@/components/ui/Keypad';

/** At most eight whole digits, as in the maximum balance, and two decimals. */
const PARTIAL_AMOUNT_PATTERN = /^\d{1,8}(\.\d{0,2})?$/;

/** Returns `amountText` after one key press. The text uses a point, whatever separator the locale displays. */
export function applyAmountKey(amountText: string, key: KeypadKey): string {
  if (key === 'backspace') {
    return amountText.slice(0, -1);
  }
  const newText = key === 'decimal' ? `${amountText || '0'}.` : amountText.replace(/^0$/, '') + key;
  return PARTIAL_AMOUNT_PATTERN.test(newText) ? newText : amountText;
}
