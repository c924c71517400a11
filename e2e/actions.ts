import type { Page } from '@playwright/test';

import { DEMO_PIN } from '../dev/demoPin';
import { createNamePattern } from '../test/createNamePattern';

/** Returns the last match, because a sheet follows the screen beneath it in the document. */
export function getControl(page: Page, role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
  return page.getByRole(role, { name: createNamePattern(name) }).last();
}

/** Ignores the screens lower in the stack, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getControl(page, 'button', name).click();
}

export async function selectTab(page: Page, name: string) {
  await getControl(page, 'tab', name).click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await getControl(page, 'radio', name).click();
}

export async function fillField(page: Page, label: string, text: string) {
  await getControl(page, 'textbox', label).fill(text);
}

export async function enterPin(page: Page, pin = DEMO_PIN) {
  for (const digit of pin) {
    await pressButton(page, digit);
  }
}

/** Opens the preview on a scenario from dev/scenarios.ts. */
export async function openScenario(page: Page, scenarioName = 'family') {
  await page.goto(`/?demo=${scenarioName}`);
  await page.getByRole('heading').first().waitFor();
}

export async function openParentDashboard(page: Page, pin = DEMO_PIN) {
  await pressButton(page, 'Parent');
  await enterPin(page, pin);
  await getControl(page, 'button', 'Settings').waitFor();
}
