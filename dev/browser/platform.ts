import type { Database, Platform } from '@/platform/types';

import { loadSqlJs } from '../../test/fakes/database';
import { createFakeHaptics } from '../../test/fakes/haptics';
import { throwIfFaultActive } from '../faults';
import { createBrowserCrypto } from './crypto';
import { createBrowserDatabase } from './database';
import { createBrowserFiles } from './files';
import { readBrowserLocale } from './locale';
import { createBrowserSecureStore } from './secureStore';

/** Deletes the stored database and secure store. Other projects served from the same port keep their keys. */
export function deleteStoredData(): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith('centling.')) {
      localStorage.removeItem(key);
    }
  }
}

export async function createBrowserPlatform(): Promise<Platform> {
  await loadSqlJs();
  const database = createBrowserDatabase();

  return {
    openDatabase(): Database {
      throwIfFaultActive('databaseOpen');
      database.resetConnection();
      return database;
    },
    secureStore: createBrowserSecureStore(),
    crypto: createBrowserCrypto(),
    files: createBrowserFiles(),
    haptics: createFakeHaptics(),
    locale: readBrowserLocale(),
    clock: { getNow: () => new Date() },
  };
}
