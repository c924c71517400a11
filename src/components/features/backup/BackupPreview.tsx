import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildBalanceList } from '@/components/features/ChildBalanceList';
import { FormattersProvider } from '@/components/features/FormattersProvider';
import { IconHeading } from '@/components/ui/IconHeading';
import type { Backup } from '@/domain/backup';
import { toLocalDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';

export function BackupPreview({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { family, children } = backup.tables;

  return (
    <>
      <IconHeading
        icon="shield-checkmark"
        tint="success"
        title={family.name}
        message={t('backup.exportedOn', { date: formatDate(toLocalDate(backup.exportedAt), 'medium') })}
      />
      <FormattersProvider currencySymbol={family.currencySymbol}>
        <ChildBalanceList profiles={children} />
      </FormattersProvider>
    </>
  );
}
