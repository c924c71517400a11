import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPicker } from '@/components/features/backup/BackupPicker';
import { BackupPreview } from '@/components/features/backup/BackupPreview';
import { PinCreationForm } from '@/components/features/pin/PinCreationForm';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import type { Backup } from '@/domain/backup';
import { useBackInterceptor } from '@/hooks/useBackInterceptor';
import { useImportMutation } from '@/hooks/useImportMutation';
import { restoreFamily } from '@/services/backup';

export function RestoreBackupScreen(): ReactElement {
  const { t } = useTranslation();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [isPinStep, setIsPinStep] = useState(false);
  const restoration = useImportMutation(restoreFamily);

  useBackInterceptor(backup !== null && !isPinStep, () => setBackup(null));

  if (backup === null) {
    return <BackupPicker title={t('backup.restore.title')} onPick={setBackup} />;
  }

  if (isPinStep) {
    return (
      <PinCreationForm
        header={<Header />}
        title={t('pin.create.title')}
        message={t('pin.create.message')}
        error={restoration.errorMessage}
        isPending={restoration.isPending}
        onCreate={(pin) => restoration.mutate(backup, pin)}
        onBack={() => setIsPinStep(false)}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('backup.restore.title')} />}
      footer={<Button label={t('backup.restore.action')} onPress={() => setIsPinStep(true)} />}
    >
      <BackupPreview backup={backup} />
    </Screen>
  );
}
