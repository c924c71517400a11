import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPicker } from '@/components/features/backup/BackupPicker';
import { BackupPreview } from '@/components/features/backup/BackupPreview';
import { PinVerification } from '@/components/features/pin/PinVerification';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { SubmitButton } from '@/components/ui/SubmitButton';
import type { Backup } from '@/domain/backup';
import { useBackInterceptor } from '@/hooks/useBackInterceptor';
import { useImportMutation } from '@/hooks/useImportMutation';
import type { ScreenProps } from '@/navigation/types';
import { importBackup } from '@/services/backup';

export function ImportBackupScreen({ navigation }: ScreenProps<'ImportBackup'>): ReactElement {
  const { t } = useTranslation();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [isPinStep, setIsPinStep] = useState(false);
  const replacement = useImportMutation(importBackup, () => navigation.popTo('ProfilePicker'));
  const title = t('backup.import.title');

  useBackInterceptor(backup !== null, () => (isPinStep ? setIsPinStep(false) : setBackup(null)));

  if (backup === null) {
    return <BackupPicker title={title} onPick={setBackup} />;
  }

  if (isPinStep) {
    return (
      <Screen header={<Header title={title} />}>
        <PinVerification
          message={t('backup.import.pinMessage')}
          onVerified={() => {
            setIsPinStep(false);
            replacement.mutate(backup);
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <SubmitButton
          variant="danger"
          label={replacement.isPending ? t('backup.import.pending') : t('backup.import.action')}
          busy={replacement.isPending}
          error={replacement.errorMessage}
          onPress={() => setIsPinStep(true)}
        />
      }
    >
      <BackupPreview backup={backup}>
        <Notice
          tint="primary"
          icon="warning"
          message={t('backup.import.warning')}
          action={{ label: t('backup.import.exportFirst'), onPress: () => navigation.navigate('ExportBackup') }}
        />
      </BackupPreview>
    </Screen>
  );
}
