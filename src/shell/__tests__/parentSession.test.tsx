import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  changeAppState,
  enterPin,
  fillField,
  getControl,
  launchApp,
  leaveAndReopenApp,
  openParentDashboard,
  pressButton,
  restartApp,
} from '@test/appDriver';
import { addChild, createTestFamily } from '@test/builders';
import type { TestPlatform } from '@test/fakes/platform';
import { suspendNextCall } from '@test/suspendNextCall';

const IDLE_TIMEOUT_MS = 180_000;

let platform: TestPlatform;

function expectOnlyProfilePicker() {
  expect(screen.getAllByRole('button', { includeHiddenElements: true })).toHaveLength(2);
  expect(getControl('heading', "Who's here?")).toBeOnTheScreen();
}

beforeEach(async () => {
  const family = await createTestFamily();
  platform = family.platform;
  addChild(family.context, { startingBalanceCents: 1000 });
  await launchApp(platform);
  await openParentDashboard();
});

it('asks for the PIN again after Switch', async () => {
  await pressButton('Switch');
  await pressButton('Parent');

  expect(getControl('heading', 'Enter your PIN')).toBeOnTheScreen();
});

it('does not survive a restart', async () => {
  await restartApp(platform);

  expectOnlyProfilePicker();
});

describe('going to the background', () => {
  it('returns to Profile Picker', async () => {
    await leaveAndReopenApp();

    expectOnlyProfilePicker();
  });

  it('requires the PIN again', async () => {
    await leaveAndReopenApp();
    await pressButton('Parent');

    expect(getControl('heading', 'Enter your PIN')).toBeOnTheScreen();
  });

  it('allows a new session after the return', async () => {
    await leaveAndReopenApp();
    await openParentDashboard();

    expect(getControl('button', 'Settings')).toBeOnTheScreen();
  });

  it('closes an edited form and its discard dialog', async () => {
    await pressButton('Add Child');
    await fillField('Name', 'Leo');
    await pressButton('Back');

    await leaveAndReopenApp();

    expectOnlyProfilePicker();
  });

  it('closes an edited sheet', async () => {
    await pressButton('Mia');
    await pressButton('Withdraw');
    await pressButton('5');

    await leaveAndReopenApp();

    expectOnlyProfilePicker();
  });

  it('closes a ledger sheet that children can also open', async () => {
    await pressButton('Mia');
    await pressButton(/\+\$10\.00/);

    await leaveAndReopenApp();

    expectOnlyProfilePicker();
  });

  it('closes Change PIN after the current PIN was accepted', async () => {
    await pressButton('Settings');
    await pressButton('Change PIN');
    await enterPin();
    await enterPin('1357');
    await pressButton('Continue');

    await leaveAndReopenApp();

    expectOnlyProfilePicker();
  });
});

it('continues under a system overlay', async () => {
  await changeAppState('inactive');
  await changeAppState('active');

  expect(getControl('button', 'Settings')).toBeOnTheScreen();
});

describe('the idle timeout', () => {
  it('keeps the session just before three minutes', async () => {
    await advanceClock(platform, IDLE_TIMEOUT_MS - 1);

    expect(getControl('button', 'Settings')).toBeOnTheScreen();
  });

  it('ends the session at three minutes', async () => {
    await advanceClock(platform, IDLE_TIMEOUT_MS);

    expectOnlyProfilePicker();
  });

  it('restarts on input', async () => {
    await advanceClock(platform, IDLE_TIMEOUT_MS - 1);
    await pressButton('Settings');
    await advanceClock(platform, IDLE_TIMEOUT_MS - 1);

    expect(getControl('heading', 'Settings')).toBeOnTheScreen();
  });

  it('is not extended by setting the clock back', async () => {
    await advanceClock(platform, -3_600_000);

    expectOnlyProfilePicker();
  });
});

describe('a share sheet that Android reports as the background', () => {
  let closeShareSheet: () => Promise<void>;

  beforeEach(async () => {
    closeShareSheet = suspendNextCall(platform.files, 'shareFile');
    await pressButton('Settings');
    await pressButton('Export backup');
    await pressButton('Share backup file');
    await changeAppState('background');
  });

  it('keeps the session', async () => {
    await closeShareSheet();
    await changeAppState('active');

    expect(getControl('heading', 'Did you save the file?')).toBeOnTheScreen();
  });

  it('does not suspend the idle timeout', async () => {
    platform.clock.advanceMs(IDLE_TIMEOUT_MS);
    await changeAppState('active');
    await closeShareSheet();

    expectOnlyProfilePicker();
  });

  it('does not exempt a later move to the background', async () => {
    await closeShareSheet();
    await changeAppState('active');

    await leaveAndReopenApp();

    expectOnlyProfilePicker();
  });
});
