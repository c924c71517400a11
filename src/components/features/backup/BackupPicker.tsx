import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { IconHeading } from '@/components/ui/IconHeading';
import { SubmitButton } from '@/components/ui/SubmitButton';
import type { Backup } from '@/domain/backup';
import { useFileMutation } from '@/hooks/useFileMutation';
import { pickBackup } from '@/services/backup';

interface BackupPickerProps {
  title: string;
  /** Receives a validated backup, or `null` when the picker is canceled. */
  onPick: (backup: Backup | null) => void;
}

/** A whole screen: the first step of an import or a restore. */
export function BackupPicker({ title, onPick }: BackupPickerProps): ReactElement {
  const { t } = useTranslation();
  const picking = useFileMutation(pickBackup, { errorDisplay: 'inline', onSuccess: onPick });

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <SubmitButton
          label={picking.isPending ? t('backup.pick.checking') : t('backup.pick.action')}
          icon="folder-open"
          busy={picking.isPending}
          error={picking.errorMessage}
          onPress={() => picking.mutate()}
        />
      }
    >
      <View className="grow justify-center">
        <IconHeading
          icon="document-text"
          tint="info"
          title={t('backup.pick.title')}
          message={t('backup.pick.message')}
        />
      </View>
    </Screen>
  );
}
