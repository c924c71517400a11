import { useTranslation } from 'react-i18next';

import type { AllowanceSchedule } from '@/domain/types';

import { useFormatters } from './useFormatters';

/** Returns text such as `$5.00 every Monday`, or `null` when there is no allowance. */
export function useAllowanceLabel({
  allowanceFreq,
  allowanceAmountCents,
  allowanceDay,
}: AllowanceSchedule): string | null {
  const { t } = useTranslation();
  const { formatMoney, formatWeekday } = useFormatters();
  const amount = formatMoney(allowanceAmountCents);

  switch (allowanceFreq) {
    case 'none':
      return null;
    case 'weekly':
      return t('ledger.weeklyAllowance', { amount, weekday: formatWeekday(allowanceDay) });
    case 'monthly':
      return t('ledger.monthlyAllowance', { amount });
  }
}
