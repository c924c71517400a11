import type { FileChooser, Page } from '@playwright/test';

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

export async function scrollToText(page: Page, text: string | RegExp, alignment: 'start' | 'center' = 'start') {
  await getVisibleText(page, text).evaluate((element, block) => element.scrollIntoView({ block }), alignment);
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

export async function createPin(page: Page, pin = DEMO_PIN) {
  await enterPin(page, pin);
  await pressButton(page, 'Continue');
  await enterPin(page, pin);
}

/** Waits for each verification to finish, because the keypad ignores digits until then. */
export async function enterWrongPins(page: Page, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await enterPin(page, '0000');
    await getControl(page, 'img', '0 digits entered').waitFor();
  }
}

/** Starts from the first step of an import or a restore. */
export async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await fileChooserPromise).setFiles(file);
}

/** Opens the preview on a scenario from dev/scenarios. */
export async function openScenario(page: Page, scenarioName = 'family') {
  await page.goto(`/?demo=${scenarioName}`);
  await page.getByRole('heading').first().waitFor();
}

export async function openParentDashboard(page: Page, pin = DEMO_PIN) {
  await pressButton(page, 'Parent');
  await enterPin(page, pin);
  await getControl(page, 'button', 'Settings').waitFor();
}

export async function openSettings(page: Page) {
  await openParentDashboard(page);
  await pressButton(page, 'Settings');
}
