import { fireEvent, screen } from '@testing-library/react-native';

import { selectFamilyTables } from '@/db/familyTables';
import type { ServiceContext } from '@/services/context';
import { getFamily } from '@/services/family';
import {
  enterPin,
  enterWrongPins,
  getControl,
  launchApp,
  openParentDashboard,
  openSettings,
  pressButton,
} from '@test/appDriver';
import { addChild, createTestFamily } from '@test/builders';
import type { TestPlatform } from '@test/fakes/platform';
import { BACKUP_V1_TEXT } from '@test/fixtures/backupV1';
import { suspendNextCall } from '@test/suspendNextCall';

let platform: TestPlatform;
let context: ServiceContext;

async function chooseFile(text: string, sizeBytes?: number) {
  platform.files.queuePickedFile(text, { sizeBytes });
  await pressButton('Choose file');
}

beforeEach(async () => {
  ({ platform, context } = await createTestFamily({ now: new Date('2027-01-07T12:00:00') }));
  addChild(context, { name: 'Leo', startingBalanceCents: 1000 });
  await launchApp(platform);
  await openSettings();
});

describe('export', () => {
  beforeEach(() => pressButton('Export backup'));

  it('shares one file on a double tap', async () => {
    fireEvent.press(getControl('button', 'Share backup file'));
    await pressButton('Share backup file');

    expect(platform.files.sharedFiles).toMatchObject([{ fileName: 'centling-backup-2027-01-07.json' }]);
  });

  it('records the date when the parent confirms that the file was saved', async () => {
    await pressButton('Share backup file');
    await pressButton('Yes, I saved it');

    expect(getControl('button', 'Export backup')).toHaveAccessibleName('Export backup, Last exported today');
  });

  it('records no date without that confirmation', async () => {
    await pressButton('Share backup file');
    await pressButton('Not yet');

    expect(getFamily(context).lastExportDate).toBeNull();
  });

  it('reports a share sheet that fails', async () => {
    jest.spyOn(platform.files, 'shareFile').mockRejectedValue(new Error('disk full'));

    await pressButton('Share backup file');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't share the file, try again");
  });
});

describe('import', () => {
  beforeEach(() => pressButton('Import backup'));

  it("previews the file's date, children and balances", async () => {
    await chooseFile(BACKUP_V1_TEXT);

    expect(screen.getByText('Backup from Jan 6, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mia, €90.69')).toBeOnTheScreen();
    expect(screen.getByLabelText('ゆき, €5.00')).toBeOnTheScreen();
  });

  it('returns to the preview after exporting the current data', async () => {
    await chooseFile(BACKUP_V1_TEXT);

    await pressButton('Export current data first');
    await pressButton('Share backup file');
    await pressButton('Yes, I saved it');

    expect(platform.files.sharedFiles[0]?.text).toContain('"Leo"');
    expect(getControl('button', 'Replace with this backup')).toBeEnabled();
  });

  it('replaces nothing on a wrong PIN', async () => {
    await chooseFile(BACKUP_V1_TEXT);

    await pressButton('Replace with this backup');
    await enterWrongPins(1);

    expect(getFamily(context).name).toBe('The Riveras');
  });

  it('shows Profile Picker with the interest earned since the export', async () => {
    await chooseFile(BACKUP_V1_TEXT);

    await pressButton('Replace with this backup');
    await enterPin();

    expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, €90.78');
  });

  it('keeps the current PIN', async () => {
    await chooseFile(BACKUP_V1_TEXT);
    await pressButton('Replace with this backup');
    await enterPin();

    await openParentDashboard();

    expect(getControl('button', 'Settings')).toBeOnTheScreen();
  });

  it('is busy until the file has been checked', async () => {
    const closePicker = suspendNextCall(platform.files, 'pickFile');

    await chooseFile(BACKUP_V1_TEXT);

    expect(getControl('button', 'Checking the file…')).toBeBusy();
    await closePicker();
  });

  it('shows no error when the picker is canceled', async () => {
    await pressButton('Choose file');

    expect(getControl('button', 'Choose file')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    { label: 'a photo', text: '\uFFFD\uFFFD\0\u0010JFIF', expectedCause: /not a Centling backup/ },
    { label: 'unrelated JSON', text: '{"recipes":[]}', expectedCause: /not a Centling backup/ },
    { label: 'a truncated file', text: BACKUP_V1_TEXT.slice(0, 2000), expectedCause: /damaged/ },
    {
      label: 'a newer version',
      text: BACKUP_V1_TEXT.replace('"version": 1', '"version": 2'),
      expectedCause: /newer version/,
    },
    { label: 'an oversized file', text: BACKUP_V1_TEXT, sizeBytes: 100_000_001, expectedCause: /too large/ },
  ])('refuses $label with its cause and keeps the data', async ({ text, sizeBytes, expectedCause }) => {
    const expectedTables = selectFamilyTables(context.database);

    await chooseFile(text, sizeBytes);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedCause);
    expect(selectFamilyTables(context.database)).toEqual(expectedTables);
  });
});
