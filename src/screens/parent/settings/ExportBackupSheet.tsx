import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetHeader } from '@/components/layout/SheetHeader';
import { Button } from '@/components/ui/Button';
import { IconHeading } from '@/components/ui/IconHeading';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useFileMutation } from '@/hooks/useFileMutation';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useShowToast } from '@/hooks/useShowToast';
import type { ScreenProps } from '@/navigation/types';
import { confirmBackupSaved, exportBackup } from '@/services/backup';

export function ExportBackupSheet({ navigation }: ScreenProps<'ExportBackup'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isShared, setIsShared] = useState(false);
  const sharing = useFileMutation(exportBackup, { errorDisplay: 'inline', onSuccess: () => setIsShared(true) });
  const confirmation = useSubmitMutation(confirmBackupSaved, () => {
    navigation.goBack();
    showToast(t('backup.confirm.done'));
  });
  const header = <SheetHeader title={t('backup.export.title')} />;

  if (isShared) {
    return (
      <BottomSheet
        header={header}
        footer={
          <>
            <SubmitButton
              label={t('backup.confirm.yes')}
              error={confirmation.errorMessage}
              onPress={() => confirmation.mutate()}
            />
            <Button variant="text" label={t('backup.confirm.no')} onPress={() => setIsShared(false)} />
          </>
        }
      >
        <IconHeading icon="help" title={t('backup.confirm.title')} message={t('backup.confirm.message')} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      header={header}
      footer={
        <SubmitButton
          icon="share-outline"
          label={t('backup.export.action')}
          busy={sharing.isPending}
          error={sharing.errorMessage}
          onPress={() => sharing.mutate()}
        />
      }
    >
      <IconHeading
        icon="shield-checkmark"
        tint="info"
        title={t('backup.export.heading')}
        message={t('backup.export.message')}
      />
    </BottomSheet>
  );
}
