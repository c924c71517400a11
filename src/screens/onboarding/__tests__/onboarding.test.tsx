import { screen } from '@testing-library/react-native';

import { createServiceContext } from '@/services/context';
import { setPin } from '@/services/pin';
import {
  changeAppState,
  createPin,
  enterPin,
  fillField,
  getControl,
  launchApp,
  openParentDashboard,
  pressButton,
  restartApp,
  selectOption,
} from '@test/appDriver';
import { createTestPlatform } from '@test/fakes/platform';
import { BACKUP_V1_TEXT } from '@test/fixtures/backupV1';
import { suspendNextCall } from '@test/suspendNextCall';

async function openPinCreation(platform = createTestPlatform()) {
  await launchApp(platform);
  await fillField('Family name', 'The Riveras');
  await pressButton('Continue');
  return platform;
}

describe('Welcome', () => {
  it('requires a family name', async () => {
    await launchApp(createTestPlatform());

    await fillField('Family name', '  ');
    await pressButton('Continue');

    expect(screen.getByText("Type your family's name")).toBeOnTheScreen();
  });

  it("selects the device's currency symbol", async () => {
    await launchApp(createTestPlatform({ locale: { currencySymbol: '€' } }));

    expect(getControl('radio', '€')).toBeChecked();
  });

  it('fills the custom field with a device symbol that has no chip', async () => {
    await launchApp(createTestPlatform({ locale: { currencySymbol: 'kr' } }));

    expect(screen.getByLabelText('Your symbol')).toHaveDisplayValue('kr');
  });

  it('refuses a symbol with a digit', async () => {
    await launchApp(createTestPlatform());

    await selectOption('Other');
    await fillField('Your symbol', '1');
    await pressButton('Continue');

    expect(screen.getByText('Use a sign or letters, like ¥ or kr')).toBeOnTheScreen();
  });
});

describe('creating the PIN', () => {
  it('requires four digits', async () => {
    await openPinCreation();

    await enterPin('123');

    expect(getControl('button', 'Continue')).toBeDisabled();
  });

  it('ignores a seventh digit', async () => {
    await openPinCreation();

    await enterPin('1234567');

    expect(screen.getByLabelText('6 digits entered')).toBeOnTheScreen();
  });

  it('starts again when the two entries differ', async () => {
    await openPinCreation();

    await enterPin('1234');
    await pressButton('Continue');
    await enterPin('1235');

    expect(getControl('heading', 'Create a parent PIN')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent("Those PINs didn't match. Start again.");
  });

  it('reports a secure store that refuses the PIN', async () => {
    const platform = await openPinCreation();
    platform.secureStore.setWriteError(new Error('keychain unavailable'));

    await createPin();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't reach PIN storage, try again");
  });

  it('continues to Add Child when a second attempt to store the PIN succeeds', async () => {
    const platform = await openPinCreation();
    platform.secureStore.setWriteError(new Error('keychain unavailable'));
    await createPin();

    platform.secureStore.setWriteError(null);
    await enterPin();

    expect(getControl('heading', 'Add Child')).toBeOnTheScreen();
  });

  it('overwrites the secret of an earlier installation', async () => {
    const platform = createTestPlatform();
    await setPin(createServiceContext(platform), '9999');
    await openPinCreation(platform);

    await createPin();
    await pressButton('Back');
    await openParentDashboard();

    expect(getControl('button', 'Settings')).toBeOnTheScreen();
  });
});

describe('an interrupted first run', () => {
  it('restarts at Welcome before the PIN is confirmed', async () => {
    const platform = await openPinCreation();
    await enterPin();
    await pressButton('Continue');

    await restartApp(platform);

    expect(getControl('heading', 'Welcome to Centling')).toBeOnTheScreen();
  });

  it('offers the first child behind the PIN once the family exists', async () => {
    const platform = await openPinCreation();
    await createPin();

    await restartApp(platform);
    await pressButton('Add your first child');
    await enterPin();

    expect(getControl('heading', 'Add Child')).toBeOnTheScreen();
  });

  it('starts no parent session when the family is created in the background', async () => {
    const platform = await openPinCreation();
    const finishWrite = suspendNextCall(platform.secureStore, 'setItem');
    await createPin();

    await changeAppState('background');
    await finishWrite();
    await changeAppState('active');

    expect(getControl('heading', "Who's here?")).toBeOnTheScreen();
  });
});

describe('restoring a backup', () => {
  beforeEach(async () => {
    const platform = createTestPlatform({ now: new Date('2027-01-07T12:00:00') });
    platform.files.queuePickedFile(BACKUP_V1_TEXT);
    await launchApp(platform);
    await pressButton('Restore a backup');
    await pressButton('Choose file');
    await pressButton('Restore this backup');
    await createPin('135790');
  });

  it('shows Profile Picker with the interest earned since the export', () => {
    expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, €90.78');
  });

  it('opens the parent screens with the new PIN', async () => {
    await pressButton('Parent');
    await enterPin('135790');

    expect(getControl('button', 'Settings')).toBeOnTheScreen();
  });
});
