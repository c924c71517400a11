import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinCreationForm } from '@/components/features/pin/PinCreationForm';
import { PinVerification } from '@/components/features/pin/PinVerification';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useShowToast } from '@/hooks/useShowToast';
import type { ScreenProps } from '@/navigation/types';
import { setPin } from '@/services/pin';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isVerified, setIsVerified] = useState(false);
  const change = useSubmitMutation(setPin, () => {
    navigation.popTo('Settings');
    showToast(t('pin.change.done'));
  });
  const header = <Header title={t('pin.change.title')} />;

  if (!isVerified) {
    return (
      <Screen
        header={header}
        footer={<Button variant="text" label={t('common.cancel')} onPress={() => navigation.goBack()} />}
      >
        <PinVerification message={t('pin.change.currentMessage')} onVerified={() => setIsVerified(true)} />
      </Screen>
    );
  }
  return (
    <PinCreationForm
      header={header}
      title={t('pin.change.newTitle')}
      message={t('pin.create.message')}
      error={change.errorMessage}
      isPending={change.isPending}
      onCreate={change.mutate}
    />
  );
}
