import type { LocalDate } from '@/domain/types';
import { getToday } from '@/services/context';

import { useServiceQuery } from './useServiceQuery';

/** Re-renders at midnight, when accrual invalidates every query. */
export function useToday(): LocalDate {
  return useServiceQuery(getToday);
}
