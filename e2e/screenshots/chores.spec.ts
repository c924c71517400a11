import type { Page } from '@playwright/test';

import {
  fillField,
  getControl,
  getVisibleText,
  openParentDashboard,
  openScenario,
  pressButton,
  scrollToText,
  selectOption,
  selectTab,
} from '../actions';
import { test } from '../fixtures';

const DAILY_CHORE_TITLES = [
  'Make your bed',
  'Load dishwasher',
  'Walk the dog',
  /toys/,
  /trash/,
  /plants/,
  /table/,
  /Feed/,
];

async function openCalendar(page: Page, scenarioName: string) {
  await openScenario(page, scenarioName);
  await openParentDashboard(page);
  await pressButton(page, 'Chores');
}

test('empty states', async ({ page, captureScreenshot }) => {
  await openScenario(page, 'first-day');
  await pressButton(page, 'Zoe');
  await captureScreenshot('child-chores-empty');
  await selectTab(page, 'My Work');
  await captureScreenshot('my-work-empty');
  await pressButton(page, 'Switch');
  await openParentDashboard(page);
  await pressButton(page, 'Review Invoices');
  await captureScreenshot('review-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Chores');
  await captureScreenshot('chore-calendar-empty');
  await pressButton(page, 'All chores');
  await captureScreenshot('chore-list-empty');
});

test('editor', async ({ page, captureScreenshot, setFaults }) => {
  await openCalendar(page, 'first-day');
  await pressButton(page, 'New chore');
  await captureScreenshot('chore-editor-empty');
  await pressButton(page, 'Save');
  await captureScreenshot('chore-editor-invalid');
  await fillField(page, 'Title', 'Brush the cat');
  await selectOption(page, 'Make your bed');
  await captureScreenshot('chore-editor-replace-dialog');
  await pressButton(page, 'Use this idea');
  await pressButton(page, 'Icon');
  await captureScreenshot('chore-editor-icons');
  await pressButton(page, 'Icon');
  await pressButton(page, 'Starts');
  await captureScreenshot('chore-editor-date-picker');
  await pressButton(page, 'Starts');
  await getControl(page, 'checkbox', 'Mia').click();
  await getControl(page, 'checkbox', 'Leo').click();
  await selectOption(page, 'Weekly');
  await setFaults(['databaseWrite']);
  await pressButton(page, 'Save');
  await getVisibleText(page, "Couldn't save, try again").waitFor();
  await pressButton(page, 'Decrease Spots each time');
  await pressButton(page, 'Decrease Spots each time');
  await scrollToText(page, /claims it first/, 'center');
  await captureScreenshot('chore-editor-error');
});

test('calendar', async ({ page, captureScreenshot, setFaults }) => {
  await openCalendar(page, 'family');
  await captureScreenshot('chore-calendar-typical');
  await pressButton(page, 'Wash the car');
  await captureScreenshot('occurrence-unclaimed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Walk the dog');
  await pressButton(page, 'Skip this day');
  await getVisibleText(page, 'Skipped').waitFor();
  await page.clock.fastForward(5000);
  await pressButton(page, 'Walk the dog');
  await captureScreenshot('occurrence-skipped');
  await pressButton(page, 'Close');
  await pressButton(page, 'Take out recycling');
  await captureScreenshot('occurrence-typical');
  await pressButton(page, 'Cancel claim for Mia');
  await captureScreenshot('occurrence-cancel-dialog');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Mark done for Mia');
  await setFaults(['databaseWrite']);
  await pressButton(page, 'Pay $1.00');
  await captureScreenshot('occurrence-mark-done-error');
});

test('list and archiving', async ({ page, captureScreenshot }) => {
  await openCalendar(page, 'family');
  await pressButton(page, 'All chores');
  await captureScreenshot('chore-list-typical');
  await pressButton(page, 'Load dishwasher');
  await captureScreenshot('chore-editor-typical');
  await fillField(page, 'Reward', '2');
  await pressButton(page, 'Archive chore');
  await captureScreenshot('chore-editor-archive-dialog');
  await pressButton(page, 'Archive');
  await scrollToText(page, 'Restore', 'center');
  await captureScreenshot('chore-list-archived');
});

test('no assignee', async ({ page, captureScreenshot }) => {
  await openCalendar(page, 'notices');
  await captureScreenshot('chore-calendar-unassigned');
  await pressButton(page, 'Choose a child');
  await captureScreenshot('chore-editor-unassigned');
});

test('review', async ({ page, captureScreenshot, setFaults }) => {
  await openScenario(page);
  await openParentDashboard(page);
  await pressButton(page, 'Review Invoices');
  await captureScreenshot('review-typical');
  await pressButton(page, /^Approve all/);
  await captureScreenshot('approve-all-typical');
  await pressButton(page, 'Cancel');
  await setFaults(['databaseWrite']);
  await pressButton(page, 'Approve Rake leaves for Mia');
  await captureScreenshot('review-error');
  await page.clock.fastForward(6000);
  await pressButton(page, 'Reject Rake leaves for Mia');
  await captureScreenshot('reject-invoice-empty');
  await selectOption(page, 'Missed a spot');
  await pressButton(page, 'Reject invoice');
  await captureScreenshot('reject-invoice-error');
});

test('child tabs', async ({ page, captureScreenshot, setFaults }) => {
  await openScenario(page);
  await pressButton(page, 'Mia');
  await captureScreenshot('child-chores-typical');
  await pressButton(page, 'Claim Walk the dog');
  await captureScreenshot('claim-chore-typical');
  await setFaults(['databaseWrite']);
  await pressButton(page, "I'll do it!");
  await captureScreenshot('claim-chore-error');
  await pressButton(page, 'Close');
  await selectTab(page, 'My Work');
  await captureScreenshot('my-work-typical');
  await pressButton(page, 'Unclaim');
  await captureScreenshot('unclaim-typical');
  await pressButton(page, 'Keep it');
  await pressButton(page, "I'm done – send invoice");
  await captureScreenshot('send-invoice-empty');
  await fillField(page, 'Note', 'I rinsed the cans too');
  await pressButton(page, 'Send invoice');
  await captureScreenshot('send-invoice-error');
});

test('eight daily chores', async ({ page, captureScreenshot }) => {
  await openCalendar(page, 'first-day');
  for (const title of DAILY_CHORE_TITLES) {
    await pressButton(page, 'New chore');
    await selectOption(page, title);
    await selectOption(page, 'Daily');
    await pressButton(page, 'Save');
  }
  await getControl(page, 'radio', /Today, 8 chores/).waitFor();
  await page.clock.setSystemTime(new Date('2027-01-13T10:00:00-05:00'));
  await page.reload();
  await pressButton(page, 'Zoe');
  await captureScreenshot('child-chores-daily');
  await scrollToText(page, 'Coming up', 'center');
  await captureScreenshot('child-chores-daily-other-days');
});

test('extreme child tabs', async ({ page, captureScreenshot }) => {
  await openScenario(page, 'extreme');
  await pressButton(page, /^Maximiliana/);
  await pressButton(page, 'Nice!');
  await captureScreenshot('child-chores-extreme');
  await pressButton(page, /^Claim Reorganize/);
  await captureScreenshot('claim-chore-extreme');
  await pressButton(page, 'Close');
  await selectTab(page, 'My Work');
  await captureScreenshot('my-work-extreme');
  await pressButton(page, 'Send again');
  await captureScreenshot('send-invoice-extreme');
});

test('extreme parent screens', async ({ page, captureScreenshot }) => {
  await openCalendar(page, 'extreme');
  await selectOption(page, 'Thursday, January 7');
  await captureScreenshot('chore-calendar-extreme');
  await pressButton(page, /Needs a fix/);
  await captureScreenshot('occurrence-extreme');
  await pressButton(page, 'Edit chore');
  await scrollToText(page, 'Repeats', 'center');
  await captureScreenshot('chore-editor-extreme');
  await pressButton(page, 'Back');
  await pressButton(page, 'All chores');
  await captureScreenshot('chore-list-extreme');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review Invoices');
  await captureScreenshot('review-extreme');
  await scrollToText(page, 'Decline', 'center');
  await captureScreenshot('review-purchase-extreme');
  await pressButton(page, /^Decline/);
  await captureScreenshot('decline-purchase-extreme');
});
