import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildBalanceList } from '@/components/features/ChildBalanceList';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listChildren } from '@/services/children';
import { getFamily } from '@/services/family';

/** The balances that erasing deletes, and whether a backup of them exists. */
export function ErasePreview(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { lastExportDate } = useServiceQuery(getFamily);
  const children = useServiceQuery(listChildren);

  return (
    <>
      {lastExportDate ? (
        <Notice message={t('backup.lastExportNotice', { date: formatDate(lastExportDate, 'medium') })} />
      ) : (
        <Notice tint="primary" icon="warning" message={t('backup.noExportNotice')} />
      )}
      <ChildBalanceList profiles={children} />
    </>
  );
}
