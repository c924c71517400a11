import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FormattersContext } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { createDateFormatters } from '@/i18n/dateFormatters';
import { createNumberFormatters } from '@/i18n/numberFormatters';

interface FormattersProviderProps {
  currencySymbol: string;
  children: ReactNode;
}

/** `Intl` formatters are slow to construct on Hermes, so every screen shares one set. */
export function FormattersProvider({ currencySymbol, children }: FormattersProviderProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useRuntime();
  const today = useToday();
  const formatters = useMemo(
    () => ({
      ...createNumberFormatters(locale, currencySymbol),
      ...createDateFormatters(locale.languageTag, today, t),
    }),
    [currencySymbol, locale, t, today],
  );

  return <FormattersContext.Provider value={formatters}>{children}</FormattersContext.Provider>;
}
