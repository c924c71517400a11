import { useTranslation } from 'react-i18next';

import type { NextCentEstimate } from '@/domain/forecast';
import { useFormatters } from '@/hooks/useFormatters';

export function useNextCentLabel(nextCent: NextCentEstimate | null): string | null {
  const { t } = useTranslation();
  const { formatMoney, formatDuration } = useFormatters();

  if (nextCent === null) {
    return null;
  }
  const { dayCount, interestCents } = nextCent;
  return t('childHome.nextCent', {
    count: dayCount,
    amount: formatMoney(interestCents),
    duration: formatDuration(dayCount),
  });
}
