import type { Page } from '@playwright/test';

import { openParentDashboard, pressButton } from './actions';

/** Starts from Profile Picker. */
export async function openChildDetail(page: Page, childName: string) {
  await openParentDashboard(page);
  await pressButton(page, childName);
}

/** Presses the keypad's key for each character of `amountText`. */
export async function enterAmount(page: Page, amountText: string) {
  for (const character of amountText) {
    await pressButton(page, character === '.' ? 'Decimal point' : character);
  }
}
