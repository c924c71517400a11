import { createContext, useContext } from 'react';

import type { DateFormatters } from '@/i18n/dateFormatters';
import type { NumberFormatters } from '@/i18n/numberFormatters';

export type Formatters = NumberFormatters & DateFormatters;

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters requires a FormattersProvider ancestor');
  }
  return formatters;
}
