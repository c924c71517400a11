import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { LocalDate } from '@/domain/types';

export function AddChoreButton({ startDate }: { startDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="add"
      variant="primary"
      label={t('choreEditor.addTitle')}
      onPress={() => navigation.navigate('AddChore', { startDate })}
    />
  );
}
