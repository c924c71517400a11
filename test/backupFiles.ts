import type { Backup } from '@/domain/backup';
import { pickBackup } from '@/services/backup';
import type { ServiceContext } from '@/services/context';

import type { TestPlatform } from './fakes/platform';

export function getLastExportText(platform: TestPlatform): string {
  const file = platform.files.sharedFiles.at(-1);
  if (!file) {
    throw new Error('sharedFiles is empty; call exportBackup first');
  }
  return file.text;
}

/** Chooses a file that contains `text` in the document picker. */
export async function pickBackupText(
  platform: TestPlatform,
  context: ServiceContext,
  text: string,
  sizeBytes?: number,
): Promise<Backup> {
  platform.files.queuePickedFile(text, { sizeBytes });
  const backup = await pickBackup(context);
  if (!backup) {
    throw new Error('pickBackup returned null for a queued file');
  }
  return backup;
}
