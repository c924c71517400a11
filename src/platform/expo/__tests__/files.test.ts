import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportFile } from '../../types';
import { createExpoFiles } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP: ExportFile = { fileName: 'backup.json', mimeType: 'application/json', text: '{"version":1}' };

function getExportedFile() {
  return new File(Paths.cache, 'exports', BACKUP.fileName);
}

function createPickerCopy(text: string) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function queuePickedFile(text: string) {
  const file = createPickerCopy(text);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, name: 'backup.json', lastModified: 0 }] });
}

afterEach(() => {
  jest.clearAllMocks();
  createExpoFiles().deleteCachedFiles();
});

describe('shareFile', () => {
  it('opens the share sheet with the URI and MIME type', async () => {
    await createExpoFiles().shareFile(BACKUP);

    expect(shareAsync).toHaveBeenCalledWith(getExportedFile().uri, { mimeType: 'application/json' });
  });

  it('keeps the file after the share sheet closes', async () => {
    await createExpoFiles().shareFile(BACKUP);

    expect(await getExportedFile().text()).toBe(BACKUP.text);
  });

  it('overwrites an export with the same name', async () => {
    const files = createExpoFiles();
    await files.shareFile(BACKUP);

    await files.shareFile({ ...BACKUP, text: '{}' });

    expect(await getExportedFile().text()).toBe('{}');
  });

  it('opens one share sheet for concurrent calls', async () => {
    const files = createExpoFiles();

    await Promise.all([files.shareFile(BACKUP), files.shareFile(BACKUP)]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('can be retried after a failure', async () => {
    const files = createExpoFiles();
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('no activity'));
    await expect(files.shareFile(BACKUP)).rejects.toThrow('no activity');

    await files.shareFile(BACKUP);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});

describe('pickFile', () => {
  it('accepts every MIME type', async () => {
    queuePickedFile('{}');

    await createExpoFiles().pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('reads the picked text', async () => {
    queuePickedFile(BACKUP.text);

    const pickedFile = await createExpoFiles().pickFile();

    expect(await pickedFile?.readText()).toBe(BACKUP.text);
  });

  it('measures the file when the picker omits its size', async () => {
    queuePickedFile('12345');

    expect(await createExpoFiles().pickFile()).toMatchObject({ sizeBytes: 5 });
  });

  it('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await createExpoFiles().pickFile()).toBeNull();
  });
});

describe('deleteCachedFiles', () => {
  it('deletes exports', async () => {
    await createExpoFiles().shareFile(BACKUP);

    createExpoFiles().deleteCachedFiles();

    expect(getExportedFile().exists).toBe(false);
  });

  it("deletes the picker's copies", () => {
    const file = createPickerCopy('{}');

    createExpoFiles().deleteCachedFiles();

    expect(file.exists).toBe(false);
  });

  it('skips missing directories', () => {
    const deleteSpy = jest.spyOn(Directory.prototype, 'delete');

    createExpoFiles().deleteCachedFiles();

    expect(deleteSpy).not.toHaveBeenCalled();
  });

  it('logs a failure without throwing', async () => {
    await createExpoFiles().shareFile(BACKUP);
    const warnSpy = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const deleteSpy = jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('permission denied');
    });

    createExpoFiles().deleteCachedFiles();

    deleteSpy.mockRestore();
    expect(warnSpy).toHaveBeenCalledWith('Failed to delete cache directory exports', expect.any(Error));
    jest.mocked(console.warn).mockClear();
  });
});
