import { screen } from '@testing-library/react-native';

import { exportBackup } from '@/services/backup';
import {
  advanceClock,
  advanceTimers,
  changeAppState,
  getControl,
  launchApp,
  launchChildHome,
  pressButton,
} from '@test/appDriver';
import { addChild, addChore, createTestFamily } from '@test/builders';
import { failStatements } from '@test/databaseFailures';
import type { TestPlatform } from '@test/fakes/platform';

/** Mia earns 1.00 a day, and the clock is one minute before midnight. */
async function createFamilyBeforeMidnight() {
  const family = await createTestFamily({ now: new Date('2027-01-04T23:59:00') });
  addChild(family.context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
  return family;
}

function advanceToMidnight(platform: TestPlatform) {
  return advanceClock(platform, 60_000);
}

it('posts interest on return to the foreground', async () => {
  const { platform, clock } = await createFamilyBeforeMidnight();
  await launchApp(platform);

  await changeAppState('background');
  clock.advanceDays(2);
  await changeAppState('active');

  expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, $1,002.00');
});

it('posts interest at midnight while the app is open', async () => {
  const { platform } = await createFamilyBeforeMidnight();
  await launchApp(platform);

  await advanceToMidnight(platform);

  expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, $1,001.00');
});

it('deletes cached exports on launch', async () => {
  const { platform, context } = await createTestFamily();
  await exportBackup(context);

  await launchApp(platform);

  expect(platform.files.getCachedFileCount()).toBe(0);
});

describe('an accrual that fails at midnight', () => {
  let platform: TestPlatform;
  let failedInsert: jest.Mock;

  beforeEach(async () => {
    const family = await createFamilyBeforeMidnight();
    platform = family.platform;
    addChore(family.context, { startDate: '2027-01-05' });
    await launchChildHome(platform);
    failedInsert = failStatements(platform.database, /^INSERT/);
    await advanceToMidnight(platform);
  });

  it('reports the failure', () => {
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('still moves the open screen to the new day', () => {
    expect(getControl('button', /^Claim Walk the dog/)).toHaveAccessibleName(/Today/);
  });

  it('does not retry in a loop', async () => {
    failedInsert.mockClear();

    await advanceTimers(10_000);

    expect(failedInsert).not.toHaveBeenCalled();
  });

  it('catches up on the next return to the foreground', async () => {
    platform.database.setStatementHook(null);

    await changeAppState('active');
    await pressButton('Switch');

    expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, $1,001.00');
  });
});

describe('a database that cannot open', () => {
  let openDatabase: jest.SpyInstance;

  beforeEach(async () => {
    const { platform } = await createFamilyBeforeMidnight();
    openDatabase = jest.spyOn(platform, 'openDatabase').mockImplementation(() => {
      throw new Error('unable to open database file');
    });
    await launchApp(platform);
    jest.mocked(console.error).mockClear();
  });

  it('shows its failure screen', () => {
    expect(getControl('heading', "Couldn't open your savings")).toBeOnTheScreen();
  });

  it('opens with its data on retry', async () => {
    openDatabase.mockRestore();

    await pressButton('Try again');

    expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, $1,000.00');
  });
});

describe('a screen that fails to render', () => {
  let platform: TestPlatform;

  beforeEach(async () => {
    ({ platform } = await createFamilyBeforeMidnight());
    await launchApp(platform);
    failStatements(platform.database, /SELECT/);
    await pressButton('Mia');
    jest.mocked(console.error).mockClear();
  });

  it('shows its failure screen', () => {
    expect(getControl('heading', 'Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Profile Picker with the data on retry', async () => {
    platform.database.setStatementHook(null);

    await pressButton('Try again');

    expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, $1,000.00');
  });
});
