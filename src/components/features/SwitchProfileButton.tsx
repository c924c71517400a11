import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/PillButton';

export function SwitchProfileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PillButton
      icon="swap-horizontal"
      label={t('profiles.switch')}
      onPress={() => navigation.dispatch(StackActions.popTo('ProfilePicker'))}
    />
  );
}
