import type { ExportFile, Files, PickedFile } from '@/platform/types';

export interface FakeFiles extends Files {
  /** Every file passed to `shareFile`, oldest first. */
  readonly sharedFiles: ExportFile[];
  /** Queues the result of a `pickFile` call. With an empty queue, `pickFile` behaves as canceled. */
  queuePickedFile(text: string, options?: { sizeBytes?: number }): void;
  /** Counts the files shared or picked since the last `deleteCachedFiles` call. */
  getCachedFileCount(): number;
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: ExportFile[] = [];
  const queuedFiles: PickedFile[] = [];
  let cachedFileCount = 0;

  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
      cachedFileCount += 1;
    },
    async pickFile() {
      const file = queuedFiles.shift();
      if (!file) {
        return null;
      }
      cachedFileCount += 1;
      return file;
    },
    deleteCachedFiles() {
      cachedFileCount = 0;
    },
    queuePickedFile(text, { sizeBytes = new TextEncoder().encode(text).length } = {}) {
      queuedFiles.push({ sizeBytes, readText: async () => text });
    },
    getCachedFileCount: () => cachedFileCount,
  };
}
