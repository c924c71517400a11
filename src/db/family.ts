import type { Family } from '@/domain/types';
import type { Database } from '@/platform/types';

import { requireRow, type Table } from './sql';

export const familyTable: Table<Family> = {
  name: 'family',
  columns: [
    'id',
    'name',
    'currencySymbol',
    'weekStart',
    'appearance',
    'lastAccrualDate',
    'lastExportDate',
    'createdAt',
  ],
};

/** Returns `null` before first run and after erasing. */
export function selectOptionalFamily(database: Database): Family | null {
  return database.getFirstSync<Family>('SELECT * FROM family', []);
}

export function selectFamily(database: Database): Family {
  return requireRow(selectOptionalFamily(database), 'family');
}
