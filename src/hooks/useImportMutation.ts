import { useTranslation } from 'react-i18next';

import type { Backup } from '@/domain/backup';
import { toLocalDate } from '@/domain/dates';
import { confirmBackupSaved } from '@/services/backup';

import { deferOperation } from './deferOperation';
import { type ServiceMutation, type ServiceOperation, useServiceMutation } from './useServiceMutation';
import { useShowToast } from './useShowToast';

/** Runs an import, then records the file's date as the last export. The rows in a file predate its own export. */
export function useImportMutation<Args extends unknown[]>(
  runImport: ServiceOperation<[Backup, ...Args], void>,
  onSuccess?: () => void,
): ServiceMutation<[Backup, ...Args]> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const confirmation = useServiceMutation(confirmBackupSaved);

  return useServiceMutation<[Backup, ...Args], Backup>(
    deferOperation(async (context, backup, ...args) => {
      await runImport(context, backup, ...args);
      return backup;
    }),
    {
      errorDisplay: 'inline',
      once: true,
      onSuccess: ({ exportedAt }) => {
        confirmation.mutate(toLocalDate(exportedAt));
        onSuccess?.();
        showToast(t('backup.restored'));
      },
    },
  );
}
