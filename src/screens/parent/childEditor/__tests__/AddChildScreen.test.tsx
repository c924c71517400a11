import { screen } from '@testing-library/react-native';

import { listChildren } from '@/services/children';
import { fillField, getControl, launchApp, openParentDashboard, pressButton, selectOption } from '@test/appDriver';
import { addChild, createTestFamily } from '@test/builders';
import { failDatabaseWrites } from '@test/databaseFailures';

/** The family already has Mia, a pink fox. */
async function openAddChild() {
  const family = await createTestFamily();
  addChild(family.context);
  await launchApp(family.platform);
  await openParentDashboard();
  await pressButton('Add Child');
  return family;
}

it('saves every field, with decimal commas', async () => {
  const { context } = await openAddChild();

  await fillField('Name', 'Leo');
  await selectOption('🦁');
  await selectOption('Teal');
  await fillField('Starting balance', '1.234,56');
  await fillField('Interest rate', '7,25');
  await selectOption('Monthly');
  await fillField('Allowance amount', ' 3,75 ');
  await selectOption('15');
  await pressButton('Save');

  expect(listChildren(context)[1]).toMatchObject({
    name: 'Leo',
    avatar: '🦁',
    color: '#0D9488',
    balanceCents: 123_456,
    annualRateBasisPoints: 725,
    allowanceFreq: 'monthly',
    allowanceAmountCents: 375,
    allowanceDay: 15,
  });
});

it('adds two children without leaving the form', async () => {
  const { context } = await openAddChild();

  await fillField('Name', 'Leo');
  await pressButton('Save and add another');
  await fillField('Name', 'Zoe');
  await pressButton('Save');

  expect(listChildren(context).map((child) => child.name)).toEqual(['Mia', 'Leo', 'Zoe']);
});

it('preselects an avatar and a color that no sibling has', async () => {
  await openAddChild();

  expect(getControl('radio', '🐢')).toBeChecked();
  expect(getControl('radio', 'Purple')).toBeChecked();
});

it.each([
  ['Name', ' ', 'Type a name'],
  ['Starting balance', '1,234', 'Type an amount like 2.50 or 1250'],
  ['Starting balance', '-5', 'Type an amount like 2.50 or 1250'],
  ['Starting balance', 'abc', 'Type an amount like 2.50 or 1250'],
  ['Interest rate', '100.01', 'Type a rate from 0 to 100, like 5 or 7.25'],
])('refuses %s %j with a message', async (label, text, expectedMessage) => {
  await openAddChild();
  await fillField('Name', 'Leo');

  await fillField(label, text);
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

it('refuses an allowance without an amount', async () => {
  await openAddChild();
  await fillField('Name', 'Leo');

  await selectOption('Weekly');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Type an amount above zero' })).toBeOnTheScreen();
});

it.each([
  ['200', '$200.00 earns about $1.65 in a month'],
  ['0.10', '$100.00 earns about $0.83 in a month'],
])('previews the rate for a starting balance of %s as "%s"', async (balanceText, expected) => {
  await openAddChild();

  await fillField('Starting balance', balanceText);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("previews next week's date for an allowance on today's weekday", async () => {
  await openAddChild();

  await selectOption('Weekly');

  expect(screen.getByText('Next allowance: Mon, Jan 11')).toBeOnTheScreen();
});

it('previews a payday after the last processed day while the clock is behind', async () => {
  const { platform, clock } = await createTestFamily();
  clock.advanceDays(-14);
  await launchApp(platform);
  await openParentDashboard();
  await pressButton('Add Child');

  await selectOption('Weekly');

  expect(screen.getByText('Next allowance: Mon, Jan 11')).toBeOnTheScreen();
});

it('keeps the typed name after a failed write', async () => {
  const { platform } = await openAddChild();
  await fillField('Name', 'Leo');
  failDatabaseWrites(platform.database);

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: "Couldn't save, try again" })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leo');
});

describe('going back', () => {
  it('closes an untouched form without asking', async () => {
    await openAddChild();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'The Riveras' })).toBeOnTheScreen();
  });

  it('keeps an edited form after "Keep editing"', async () => {
    await openAddChild();
    await fillField('Name', 'Leo');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leo');
  });

  it('discards an edited form after "Leave"', async () => {
    const { context } = await openAddChild();
    await fillField('Name', 'Leo');

    await pressButton('Back');
    await pressButton('Leave');

    expect(screen.getByRole('heading', { name: 'The Riveras' })).toBeOnTheScreen();
    expect(listChildren(context)).toHaveLength(1);
  });
});
