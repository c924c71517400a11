import { screen } from '@testing-library/react-native';

import type { Platform } from '@/platform/types';

import { launchApp, openParentDashboard, pressButton } from './appDriver';

const SIGNED_AMOUNT_PATTERN = /^[^,]+, [+−]/;

/** Launches the app and opens Mia's Child Detail as the parent. */
export async function launchChildDetail(platform: Platform) {
  await launchApp(platform);
  await openParentDashboard();
  await pressButton('Mia');
}

/** Presses the keypad's key for each character of `amountText`. */
export async function enterAmount(amountText: string) {
  for (const character of amountText) {
    await pressButton(character === '.' ? 'Decimal point' : character);
  }
}

export async function voidLedgerRow(rowName: string) {
  await pressButton(rowName);
  await pressButton('Void this transaction');
  await pressButton('Void it');
}

/** Returns the accessible names of the rendered ledger rows, newest first. */
export function listLedgerRowNames(): string[] {
  return screen
    .queryAllByLabelText(SIGNED_AMOUNT_PATTERN)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
