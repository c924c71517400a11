import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useLastExportLabel } from '@/hooks/useLastExportLabel';
import { useToday } from '@/hooks/useToday';
import type { Dashboard } from '@/services/dashboard';

export function DashboardReminders({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const lastExportLabel = useLastExportLabel(dashboard.family.lastExportDate);
  const hasChores = dashboard.activeChoreCount > 0;

  if (hasChores && !dashboard.isBackupDue) {
    return null;
  }
  return (
    <ListCard>
      {!hasChores && (
        <ListRow
          leading={<IconTile icon="sparkles" />}
          title={t('dashboard.firstChore.title')}
          subtitle={t('dashboard.firstChore.message')}
          chevron
          onPress={() => navigation.navigate('AddChore', { startDate: today })}
        />
      )}
      {dashboard.isBackupDue && (
        <ListRow
          leading={<IconTile icon="shield-checkmark" tint="info" />}
          title={t('dashboard.backupDue')}
          subtitle={lastExportLabel}
          chevron
          onPress={() => navigation.navigate('ExportBackup')}
        />
      )}
    </ListCard>
  );
}
