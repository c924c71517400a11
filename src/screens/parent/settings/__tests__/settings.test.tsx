import { screen } from '@testing-library/react-native';

import type { ServiceContext } from '@/services/context';
import { findFamily, getFamily } from '@/services/family';
import { verifyPin } from '@/services/pin';
import {
  createPin,
  enterPin,
  enterWrongPins,
  fillField,
  getControl,
  launchApp,
  openSettings,
  pressButton,
  selectOption,
} from '@test/appDriver';
import { addChild, createTestFamily, TEST_PIN } from '@test/builders';
import { failDatabaseWrites } from '@test/databaseFailures';
import type { TestPlatform } from '@test/fakes/platform';

let platform: TestPlatform;
let context: ServiceContext;

beforeEach(async () => {
  ({ platform, context } = await createTestFamily());
  addChild(context, { startingBalanceCents: 1000 });
  await launchApp(platform);
  await openSettings();
});

it('renames the family', async () => {
  await pressButton('Family name');
  await fillField('Family name', 'The Okafors');
  await pressButton('Save');

  expect(getControl('button', 'Family name')).toHaveAccessibleName('Family name, The Okafors');
});

it('keeps the typed name when it cannot be saved', async () => {
  await pressButton('Family name');
  await fillField('Family name', 'The Okafors');
  failDatabaseWrites(platform.database);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save, try again");
  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('The Okafors');
});

it('shows balances with a new currency symbol', async () => {
  await pressButton('Currency symbol');
  await selectOption('£');
  await pressButton('Save');
  await pressButton('Back');

  expect(getControl('button', 'Mia')).toHaveAccessibleName(/£10\.00/);
});

it('changes the first day of the week', async () => {
  await pressButton('Week starts on');
  await selectOption('Monday');

  expect(getControl('button', 'Week starts on')).toHaveAccessibleName('Week starts on, Monday');
});

it('stores the appearance', async () => {
  await selectOption('Dark');

  expect(getControl('radio', 'Dark')).toBeChecked();
  expect(getFamily(context).appearance).toBe('dark');
});

it('shares one attempt count among the PIN prompts', async () => {
  await pressButton('Change PIN');
  await enterWrongPins(1);
  await pressButton('Back');

  await pressButton('Erase all data');
  await pressButton('Erase everything');
  await enterWrongPins(1);

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 3 tries left.');
});

describe('Change PIN', () => {
  beforeEach(async () => {
    await pressButton('Change PIN');
    await enterPin(TEST_PIN);
    await createPin('135790');
  });

  it('returns to Settings with a confirmation', () => {
    expect(getControl('heading', 'Settings')).toBeOnTheScreen();
    expect(screen.getByText('PIN changed')).toBeOnTheScreen();
  });

  it('makes the next prompt accept the longer PIN', async () => {
    await pressButton('Change PIN');
    await enterPin('135790');

    expect(getControl('heading', 'Choose a new PIN')).toBeOnTheScreen();
  });

  it('invalidates the old PIN', async () => {
    expect(await verifyPin(context, TEST_PIN)).toMatchObject({ isAccepted: false });
  });
});

describe('Erase all data', () => {
  beforeEach(() => pressButton('Erase all data'));

  it('names the balances that it deletes', () => {
    expect(screen.getByLabelText('Mia, $10.00')).toBeOnTheScreen();
  });

  it('erases nothing on a wrong PIN', async () => {
    await pressButton('Erase everything');
    await enterWrongPins(1);

    expect(findFamily(context)).not.toBeNull();
  });

  it('deletes the family and the secret', async () => {
    await pressButton('Erase everything');
    await enterPin();

    expect(findFamily(context)).toBeNull();
    expect(platform.secureStore.entries.size).toBe(0);
  });

  it('returns to Welcome even when the secret cannot be deleted', async () => {
    jest.spyOn(platform.secureStore, 'deleteItem').mockRejectedValue(new Error('keychain unavailable'));

    await pressButton('Erase everything');
    await enterPin();

    expect(getControl('heading', 'Welcome to Centling')).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the family', async () => {
    failDatabaseWrites(platform.database);

    await pressButton('Erase everything');
    await enterPin();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save, try again");
    expect(findFamily(context)).not.toBeNull();
  });
});
