import { prepareDatabase } from '@/db/prepareDatabase';
import { toLocalDate } from '@/domain/dates';
import type { LocalDate, Timestamp } from '@/domain/types';
import type { Database, Platform } from '@/platform/types';

/** The first argument of every use case. */
export interface ServiceContext extends Pick<Platform, 'secureStore' | 'crypto' | 'files' | 'clock'> {
  database: Database;
}

/** Opens and migrates the database. Throws, without erasing anything, when either step fails. */
export function createServiceContext(platform: Platform): ServiceContext {
  const { secureStore, crypto, files, clock } = platform;
  const database = platform.openDatabase();
  prepareDatabase(database);
  return { database, secureStore, crypto, files, clock };
}

export function getToday(context: ServiceContext): LocalDate {
  return toLocalDate(context.clock.getNow());
}

export function getTimestamp(context: ServiceContext): Timestamp {
  return context.clock.getNow().toISOString();
}
