import { screen } from '@testing-library/react-native';

import { listChildren } from '@/services/children';
import { enterPin, fillField, getControl, pressButton, selectOption } from '@test/appDriver';
import { addChild, createTestFamily } from '@test/builders';
import { failDatabaseWrites } from '@test/databaseFailures';
import type { TestPlatformOptions } from '@test/fakes/platform';
import { launchChildDetail } from '@test/ledgerDriver';

/** Mia has 10.00 at 7.25%, and 3.50 on Fridays. */
async function openEditChild(options?: TestPlatformOptions) {
  const family = await createTestFamily(options);
  addChild(family.context, {
    startingBalanceCents: 1000,
    annualRateBasisPoints: 725,
    allowanceFreq: 'weekly',
    allowanceAmountCents: 350,
    allowanceDay: 5,
  });
  await launchChildDetail(family.platform);
  await pressButton('Edit');
  return family;
}

it('shows the saved changes on Child Detail', async () => {
  await openEditChild();

  await fillField('Interest rate', '12');
  await selectOption('Sunday');
  await pressButton('Save');

  expect(screen.getByText('12% a year · $3.50 every Sunday')).toBeOnTheScreen();
});

it('fills the fields with the decimal comma of the locale', async () => {
  await openEditChild({ locale: { languageTag: 'fr-FR', decimalSeparator: ',' } });

  expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('7,25');
  expect(screen.getByLabelText('Allowance amount')).toHaveDisplayValue('3,50');
});

it('restores the saved payday on returning to the saved frequency', async () => {
  await openEditChild();

  await selectOption('Monthly');
  await selectOption('Weekly');

  expect(getControl('radio', 'Friday')).toBeChecked();
});

describe('deleting', () => {
  async function confirmDeletion(pin?: string) {
    await pressButton('Delete Mia');
    await pressButton('Delete for good');
    await enterPin(pin);
  }

  it('names the child and the balance', async () => {
    await openEditChild();

    await pressButton('Delete Mia');

    expect(screen.getByRole('group', { name: 'Mia, $10.00' })).toBeOnTheScreen();
  });

  it('removes the child after the PIN', async () => {
    const { context } = await openEditChild();

    await confirmDeletion();

    expect(listChildren(context)).toEqual([]);
  });

  it('keeps the child after a wrong PIN', async () => {
    const { context } = await openEditChild();

    await confirmDeletion('1111');

    expect(listChildren(context)).toHaveLength(1);
  });

  it('returns to the dashboard from an edited form without asking to save', async () => {
    await openEditChild();
    await fillField('Name', 'Mimi');

    await confirmDeletion();

    expect(screen.getByRole('heading', { name: 'No children yet' })).toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    const { platform } = await openEditChild();
    failDatabaseWrites(platform.database);

    await confirmDeletion();

    expect(screen.getByRole('alert', { name: "Couldn't save, try again" })).toBeOnTheScreen();
  });
});
