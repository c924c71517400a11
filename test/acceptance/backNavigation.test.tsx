import { enterPin, fillField, getControl, launchApp, navigateBack, openSettings, pressButton } from '../appDriver';
import { createTestFamily } from '../builders';
import { createTestPlatform } from '../fakes/platform';
import { BACKUP_V1_TEXT } from '../fixtures/backupV1';

describe('going back during first run', () => {
  beforeEach(async () => {
    await launchApp(createTestPlatform());
    await fillField('Family name', 'The Riveras');
    await pressButton('Continue');
  });

  it('returns from the first PIN entry to Welcome', async () => {
    await navigateBack();

    expect(getControl('heading', 'Welcome to Centling')).toBeOnTheScreen();
  });

  it('returns from the second PIN entry to the first', async () => {
    await enterPin();
    await pressButton('Continue');

    await navigateBack();

    expect(getControl('heading', 'Create a parent PIN')).toBeOnTheScreen();
  });
});

describe('going back during a restore', () => {
  beforeEach(async () => {
    const platform = createTestPlatform();
    platform.files.queuePickedFile(BACKUP_V1_TEXT);
    await launchApp(platform);
    await pressButton('Restore a backup');
    await pressButton('Choose file');
  });

  it('returns from the preview to the file step', async () => {
    await navigateBack();

    expect(getControl('button', 'Choose file')).toBeOnTheScreen();
  });

  it('returns from the PIN step to the preview', async () => {
    await pressButton('Restore this backup');

    await navigateBack();

    expect(getControl('heading', 'Família Müller')).toBeOnTheScreen();
  });
});

describe('going back during an import', () => {
  beforeEach(async () => {
    const { platform } = await createTestFamily();
    platform.files.queuePickedFile(BACKUP_V1_TEXT);
    await launchApp(platform);
    await openSettings();
    await pressButton('Import backup');
    await pressButton('Choose file');
  });

  it('returns from the preview to the file step', async () => {
    await navigateBack();

    expect(getControl('button', 'Choose file')).toBeOnTheScreen();
  });

  it('returns from the PIN step to the preview', async () => {
    await pressButton('Replace with this backup');

    await navigateBack();

    expect(getControl('heading', 'Família Müller')).toBeOnTheScreen();
  });
});
