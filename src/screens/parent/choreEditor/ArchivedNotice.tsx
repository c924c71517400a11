import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useShowToast } from '@/hooks/useShowToast';
import { setChoreArchived } from '@/services/chores';

export function ArchivedNotice({ choreId }: { choreId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const restoration = useServiceMutation(setChoreArchived, { onSuccess: () => showToast(t('chores.restore.done')) });

  return (
    <Notice
      icon="archive"
      message={t('choreEditor.archivedNotice')}
      action={{ label: t('choreEditor.restore'), onPress: () => restoration.mutate(choreId, false) }}
    />
  );
}
