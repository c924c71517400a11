import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { openDatabaseSync } from 'expo-sqlite';

import type { Platform } from '../types';
import { createExpoCrypto } from './crypto';
import { createExpoFiles } from './files';
import { createExpoHaptics } from './haptics';
import { readDeviceLocale } from './locale';

const DATABASE_NAME = 'centling.db';

export function createExpoPlatform(): Platform {
  return {
    openDatabase: () => openDatabaseSync(DATABASE_NAME),
    // With the default keychain accessibility, an encrypted iOS backup restores the PIN along with the database.
    secureStore: { getItem: getItemAsync, setItem: setItemAsync, deleteItem: deleteItemAsync },
    crypto: createExpoCrypto(),
    files: createExpoFiles(),
    haptics: createExpoHaptics(),
    locale: readDeviceLocale(),
    clock: { getNow: () => new Date() },
  };
}
