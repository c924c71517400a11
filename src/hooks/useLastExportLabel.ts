import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/dates';
import type { LocalDate } from '@/domain/types';

import { useToday } from './useToday';

export function useLastExportLabel(lastExportDate: LocalDate | null): string {
  const { t } = useTranslation();
  const today = useToday();

  if (lastExportDate === null) {
    return t('backup.neverExported');
  }
  return t('backup.lastExported', { count: Math.max(countDaysBetween(lastExportDate, today), 0) });
}
