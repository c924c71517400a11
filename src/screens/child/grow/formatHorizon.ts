import type { TFunction } from 'i18next';

import { MONTHS_PER_YEAR } from '@/domain/dates';

export function formatHorizon(horizonMonths: number, t: TFunction): string {
  return horizonMonths < MONTHS_PER_YEAR
    ? t('time.months', { count: horizonMonths })
    : t('time.years', { count: horizonMonths / MONTHS_PER_YEAR });
}
