import type { DeviceLocale, Platform } from '@/platform/types';

import { createFakeClock, type FakeClock } from './clock';
import { createFakeCrypto } from './crypto';
import { createFakeDatabase, type FakeDatabase } from './database';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeSecureStore, type FakeSecureStore } from './secureStore';

/** Local noon on a Monday. */
const DEFAULT_NOW = new Date('2027-01-04T12:00:00');
const DEFAULT_LOCALE: DeviceLocale = { languageTag: 'en-US', decimalSeparator: '.', currencySymbol: '$', weekStart: 0 };

export interface TestPlatform extends Platform {
  /** The database that every `openDatabase` call returns, so its data survives a simulated restart. */
  database: FakeDatabase;
  secureStore: FakeSecureStore;
  files: FakeFiles;
  haptics: FakeHaptics;
  clock: FakeClock;
}

export interface TestPlatformOptions {
  now?: Date;
  locale?: Partial<DeviceLocale>;
}

/** Creates a fresh install. Outside Jest, await `loadSqlJs()` first. */
export function createTestPlatform({ now = DEFAULT_NOW, locale }: TestPlatformOptions = {}): TestPlatform {
  const database = createFakeDatabase();

  return {
    database,
    openDatabase() {
      database.resetConnection();
      return database;
    },
    secureStore: createFakeSecureStore(),
    crypto: createFakeCrypto(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    locale: { ...DEFAULT_LOCALE, ...locale },
    clock: createFakeClock(now),
  };
}
