import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportFile, Files, PickedFile } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectory into which expo-document-picker copies files on iOS and Android. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

async function shareFile({ fileName, mimeType, text }: ExportFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  // The file stays in the cache, because the receiving app can read it after shareAsync resolves.
  await shareAsync(file.uri, { mimeType });
}

async function pickFile(): Promise<PickedFile | null> {
  // Some Android providers label JSON as application/octet-stream, so the caller validates the content instead.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }

  // Some providers omit asset.size.
  const file = new File(asset.uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}

function deleteCachedFiles(): void {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    try {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) {
        directory.delete();
      }
    } catch (error) {
      // Cleanup must not block a launch, and the next call retries it.
      console.warn(`Failed to delete cache directory ${directoryName}`, error);
    }
  }
}

export function createExpoFiles(): Files {
  let isDialogOpen = false;

  /** The native modules reject a call while their dialog is open, so a double tap resolves as canceled. */
  async function runExclusively<Result>(openDialog: () => Promise<Result>, canceledResult: Result): Promise<Result> {
    if (isDialogOpen) {
      return canceledResult;
    }
    isDialogOpen = true;
    try {
      return await openDialog();
    } finally {
      isDialogOpen = false;
    }
  }

  return {
    shareFile: (file) => runExclusively(() => shareFile(file), undefined),
    pickFile: () => runExclusively(pickFile, null),
    deleteCachedFiles,
  };
}
