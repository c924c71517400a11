import { act, fireEvent, screen } from '@testing-library/react-native';

import { confirmBackupSaved } from '@/services/backup';
import type { ServiceContext } from '@/services/context';
import { findFamily } from '@/services/family';
import {
  createPin,
  enterPin,
  enterWrongPins,
  fillField,
  getControl,
  launchApp,
  leaveAndReopenApp,
  openParentDashboard,
  pressButton,
  queryControl,
  restartApp,
  waitUntilIdle,
} from '@test/appDriver';
import { addChild, addInvoice, createTestFamily } from '@test/builders';
import type { TestPlatform } from '@test/fakes/platform';
import { suspendNextCall } from '@test/suspendNextCall';

let platform: TestPlatform;
let context: ServiceContext;
let childId: string;

async function openPinPrompt() {
  await launchApp(platform);
  await pressButton('Parent');
}

beforeEach(async () => {
  ({ platform, context } = await createTestFamily());
  childId = addChild(context, { startingBalanceCents: 1000 });
});

describe('Profile Picker', () => {
  it('counts the items to review on the Parent tile', async () => {
    addInvoice(context, childId);
    addInvoice(context, childId);

    await launchApp(platform);

    expect(getControl('button', 'Parent')).toHaveAccessibleName('Parent, 2 to review');
  });

  it('opens only the first of two tiles that are tapped together', async () => {
    await launchApp(platform);
    const tiles = [getControl('button', 'Mia'), getControl('button', 'Parent')];

    act(() => tiles.forEach((tile) => fireEvent.press(tile)));
    await waitUntilIdle();

    expect(getControl('heading', 'Hi, Mia!')).toBeOnTheScreen();
    expect(queryControl('heading', 'Enter your PIN')).toBeNull();
  });
});

describe('PIN Prompt', () => {
  beforeEach(openPinPrompt);

  it('says how many tries are left after a wrong PIN', async () => {
    await enterWrongPins(1);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 4 tries left.');
  });

  it('plays a haptic for each key and for the rejection', async () => {
    await enterWrongPins(1);

    expect(platform.haptics.playedPatterns).toEqual(['tap', 'tap', 'tap', 'tap', 'error']);
  });

  it('accepts the PIN after a mistyped digit is deleted', async () => {
    await pressButton('9');
    await pressButton('Delete last digit');
    await enterPin();

    expect(getControl('button', 'Settings')).toBeOnTheScreen();
  });

  it('keeps the attempt count across a restart', async () => {
    await enterWrongPins(3);

    await restartApp(platform);
    await pressButton('Parent');
    await enterWrongPins(1);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 1 try left.');
  });

  it('closes with its typed digits when the app goes to the background', async () => {
    await enterPin('258');

    await leaveAndReopenApp();

    expect(getControl('heading', "Who's here?")).toBeOnTheScreen();
  });

  it('ignores a verification that finishes after the app was in the background', async () => {
    const finishVerification = suspendNextCall(platform.crypto, 'hashSha256');
    await enterPin();

    await leaveAndReopenApp();
    await pressButton('Parent');
    await finishVerification();

    expect(getControl('heading', 'Enter your PIN')).toBeOnTheScreen();
  });

  it('ignores a verification that finishes after Back', async () => {
    const finishVerification = suspendNextCall(platform.crypto, 'hashSha256');
    await enterPin();

    await pressButton('Back');
    await finishVerification();
    await pressButton('Parent');

    expect(getControl('heading', 'Enter your PIN')).toBeOnTheScreen();
  });
});

describe('the lockout', () => {
  beforeEach(async () => {
    await openPinPrompt();
    await enterWrongPins(5);
  });

  it('counts down', async () => {
    platform.clock.advanceMs(59_000);
    await waitUntilIdle();

    expect(screen.getByText('Try again in 1 second')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    platform.clock.advanceMs(18_000);

    await restartApp(platform);
    await pressButton('Parent');

    expect(screen.getByText('Try again in 42 seconds')).toBeOnTheScreen();
  });

  it('ends after 60 seconds', async () => {
    platform.clock.advanceMs(60_000);
    await waitUntilIdle();

    await enterPin();

    expect(getControl('button', 'Settings')).toBeOnTheScreen();
  });
});

describe('an unreadable secret', () => {
  beforeEach(() => platform.secureStore.setReadError(new Error('keychain unavailable')));

  it('replaces the keypad with an explanation', async () => {
    await openPinPrompt();

    expect(getControl('heading', "Can't check the PIN")).toBeOnTheScreen();
    expect(queryControl('button', '1')).toBeNull();
  });

  it('leaves the child screens working', async () => {
    await launchApp(platform);

    await pressButton('Mia');

    expect(getControl('heading', 'Hi, Mia!')).toBeOnTheScreen();
  });

  it('accepts the PIN after a retry succeeds', async () => {
    await openPinPrompt();
    platform.secureStore.setReadError(null);

    await pressButton('Try again');
    await enterPin();

    expect(getControl('button', 'Settings')).toBeOnTheScreen();
  });

  it('asks for a new PIN when a retry finds the store empty', async () => {
    await openPinPrompt();
    platform.secureStore.entries.clear();
    platform.secureStore.setReadError(null);

    await pressButton('Try again');

    expect(getControl('heading', 'Parents: set a new PIN')).toBeOnTheScreen();
  });
});

describe('a missing secret', () => {
  beforeEach(async () => {
    platform.secureStore.entries.clear();
    await launchApp(platform);
  });

  it('asks for a new PIN at launch', () => {
    expect(getControl('heading', 'Parents: set a new PIN')).toBeOnTheScreen();
  });

  it('keeps the data', async () => {
    await createPin();

    expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, $10.00');
  });

  it('opens the parent screens with the new PIN', async () => {
    await createPin();
    await openParentDashboard();

    expect(getControl('button', 'Settings')).toBeOnTheScreen();
  });
});

describe('Forgot PIN', () => {
  beforeEach(async () => {
    confirmBackupSaved(context);
    await openPinPrompt();
    await pressButton('Forgot PIN');
  });

  it('lists the balances that a reset erases', () => {
    expect(screen.getByLabelText('Mia, $10.00')).toBeOnTheScreen();
  });

  it('gives the date of the last export', () => {
    expect(screen.getByText('Last backup: Jan 4, 2027')).toBeOnTheScreen();
  });

  it('requires the confirmation word', async () => {
    await fillField('Type “RESET” to confirm', 'REST');

    expect(getControl('button', 'Erase everything and reset')).toBeDisabled();
  });

  it('erases the family and returns to Welcome', async () => {
    await fillField('Type “RESET” to confirm', 'RESET');
    await pressButton('Erase everything and reset');

    expect(getControl('heading', 'Welcome to Centling')).toBeOnTheScreen();
    expect(findFamily(context)).toBeNull();
  });
});
