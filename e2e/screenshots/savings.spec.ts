import type { Page } from '@playwright/test';

import { fillField, getControl, getVisibleText, openScenario, pressButton, selectOption, selectTab } from '../actions';
import { dragSlider } from '../dragSlider';
import { test } from '../fixtures';

const EXPLAINER_STEPS = ['interest', 'compounding', 'doubling', 'spend-or-save'];

async function openChildHome(page: Page, scenarioName: string, childName: string | RegExp) {
  await openScenario(page, scenarioName);
  await pressButton(page, childName);
}

async function captureExplainer(page: Page, captureScreenshot: (name: string) => Promise<void>, state: string) {
  await pressButton(page, /How does interest work/);
  for (const step of EXPLAINER_STEPS) {
    await captureScreenshot(`explainer-${step}-${state}`);
    await pressButton(page, /^(Next|Got it!)$/);
  }
}

test('typical savings', async ({ page, captureScreenshot }) => {
  await openChildHome(page, 'family', 'Mia');
  await captureScreenshot('child-home-typical');
  await selectTab(page, 'Money');
  await captureScreenshot('money-typical');

  await selectTab(page, 'Grow');
  await captureScreenshot('grow-typical');
  await dragSlider(page, 0);
  await captureScreenshot('grow-one-month');
  await getControl(page, 'switch', 'Include my allowance').click();
  await dragSlider(page, 1);
  await getControl(page, 'img', /^Growth chart/).hover();
  await page.mouse.down();
  await captureScreenshot('grow-touched');
  await page.mouse.up();
  await captureExplainer(page, captureScreenshot, 'typical');
});

test('earnings and a reached goal', async ({ page, captureScreenshot, setFaults }) => {
  await openChildHome(page, 'family', 'Leo');
  await getControl(page, 'button', 'Nice!').waitFor();
  await captureScreenshot('earnings-summary-typical');
  await pressButton(page, 'Nice!');

  await selectTab(page, 'Money');
  await captureScreenshot('money-goal-reached');
  await pressButton(page, /^Ask to buy/);
  await captureScreenshot('money-goal-requested');
  await setFaults(['databaseWrite']);
  await pressButton(page, 'Keep saving instead');
  await captureScreenshot('money-error');
});

test('first day', async ({ page, captureScreenshot }) => {
  await openChildHome(page, 'first-day', 'Mia');
  await captureScreenshot('child-home-first-day');
  await selectTab(page, 'Grow');
  await dragSlider(page, 0);
  await captureScreenshot('grow-small-balance');

  await pressButton(page, /^Switch/);
  await pressButton(page, 'Zoe');
  await selectTab(page, 'Grow');
  await captureScreenshot('grow-zero-rate');
});

test('zero balance', async ({ page, captureScreenshot }) => {
  await openChildHome(page, 'first-day', 'Leo');
  await captureScreenshot('child-home-empty');
  await selectTab(page, 'Money');
  await captureScreenshot('money-empty');
  await selectTab(page, 'Grow');
  await captureScreenshot('grow-empty');
  await pressButton(page, /How does interest work/);
  await captureScreenshot('explainer-interest-empty');
});

test('goal forms', async ({ page, captureScreenshot, setFaults }) => {
  await openChildHome(page, 'first-day', 'Mia');
  await selectTab(page, 'Money');
  await pressButton(page, 'Add a goal');
  await captureScreenshot('add-goal-empty');
  await pressButton(page, 'Save');
  await captureScreenshot('add-goal-invalid');

  await fillField(page, "I'm saving for", 'Skateboard');
  await fillField(page, 'Price', '45');
  await selectOption(page, '🛹');
  await pressButton(page, 'Save');
  await pressButton(page, /Skateboard/);
  await captureScreenshot('edit-goal-typical');
  await pressButton(page, 'Remove goal');
  await captureScreenshot('remove-goal-typical');
  await setFaults(['databaseWrite']);
  await pressButton(page, 'Remove it');
  await captureScreenshot('remove-goal-error');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Save');
  await captureScreenshot('edit-goal-error');
});

test('maximum balance', async ({ page, captureScreenshot }) => {
  await openChildHome(page, 'extreme', /^Maximiliana/);
  await getControl(page, 'button', 'Nice!').waitFor();
  await captureScreenshot('earnings-summary-extreme');
  await pressButton(page, 'Nice!');
  await captureScreenshot('child-home-extreme');
  await selectTab(page, 'Grow');
  await captureScreenshot('grow-maximum-balance');
  await selectTab(page, 'Money');
  await captureScreenshot('money-extreme');
  await pressButton(page, /Asked to buy/);
  await getVisibleText(page, 'Edit goal').waitFor();
  await captureScreenshot('edit-goal-extreme');
});

test('large balance', async ({ page, captureScreenshot }) => {
  await openChildHome(page, 'extreme', /^Wolfeschlegel/);
  await selectTab(page, 'Money');
  await captureScreenshot('money-distant-goals');
  await selectTab(page, 'Grow');
  await captureScreenshot('grow-extreme');
  await captureExplainer(page, captureScreenshot, 'extreme');
});
