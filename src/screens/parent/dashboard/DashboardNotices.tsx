import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnassignedChoresNotice } from '@/components/features/UnassignedChoresNotice';
import { Notice } from '@/components/ui/Notice';
import { MAX_CATCH_UP_PAYMENTS } from '@/domain/accrual';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { dismissSkippedAllowances } from '@/services/children';
import type { Dashboard } from '@/services/dashboard';

export function DashboardNotices({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const dismissal = useServiceMutation(dismissSkippedAllowances);
  const childrenWithSkippedAllowance = dashboard.children.filter((child) => child.skippedAllowanceCount > 0);

  return (
    <>
      {dashboard.clockWarningDate !== null && (
        <Notice
          icon="time"
          message={t('dashboard.clockBehind', { date: formatDate(dashboard.clockWarningDate, 'medium') })}
        />
      )}
      {childrenWithSkippedAllowance.map((child) => (
        <Notice
          key={child.id}
          icon="calendar"
          message={t('dashboard.skippedAllowance', {
            name: child.name,
            count: child.skippedAllowanceCount,
            amount: formatMoney(child.skippedAllowanceCents),
            limit: MAX_CATCH_UP_PAYMENTS,
          })}
          onDismiss={() => dismissal.mutate(child.id)}
        />
      ))}
      <UnassignedChoresNotice />
    </>
  );
}
