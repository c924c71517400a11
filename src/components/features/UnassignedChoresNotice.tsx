import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listUnassignedChores } from '@/services/chores';

/** Links to one chore at a time, until each has an assignee. */
export function UnassignedChoresNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chores = useServiceQuery(listUnassignedChores);
  const [firstChore] = chores;

  if (!firstChore) {
    return null;
  }
  return (
    <Notice
      tint="danger"
      icon="warning"
      message={t('chores.unassigned.notice', { count: chores.length, title: firstChore.title })}
      action={{
        label: t('chores.unassigned.action'),
        onPress: () => navigation.navigate('EditChore', { choreId: firstChore.id }),
      }}
    />
  );
}
