import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildBalanceList } from '@/components/features/ChildBalanceList';
import { FormattersProvider } from '@/components/features/FormattersProvider';
import { IconHeading } from '@/components/ui/IconHeading';
import { StatCard } from '@/components/ui/StatCard';
import type { Backup } from '@/domain/backup';
import { toLocalDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';

interface BackupPreviewProps {
  backup: Backup;
  /** Shown above the balances, whose list can be longer than the screen. */
  children?: ReactNode;
}

export function BackupPreview({ backup, children }: BackupPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { family, children: profiles, chores, transactions } = backup.tables;

  return (
    <View className="grow justify-center gap-3">
      <IconHeading
        icon="shield-checkmark"
        tint="success"
        title={family.name}
        message={t('backup.exportedOn', { date: formatDate(toLocalDate(backup.exportedAt), 'medium') })}
      />
      {children}
      <FormattersProvider currencySymbol={family.currencySymbol}>
        <ChildBalanceList profiles={profiles} />
      </FormattersProvider>
      <View className="flex-row gap-2.5">
        <StatCard tone="neutral" value={String(chores.length)} label={t('backup.choreCount')} />
        <StatCard tone="neutral" value={String(transactions.length)} label={t('backup.transactionCount')} />
      </View>
    </View>
  );
}
