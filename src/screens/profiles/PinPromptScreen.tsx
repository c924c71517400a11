import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PinVerification } from '@/components/features/pin/PinVerification';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useParentSession } from '@/hooks/useParentSession';
import type { ScreenProps } from '@/navigation/types';

export function PinPromptScreen({ navigation, route }: ScreenProps<'PinPrompt'>): ReactElement {
  const { t } = useTranslation();
  const { isActive, startSession } = useParentSession();
  const { nextRoute } = route.params;

  // The parent routes exist only after the render in which the session starts.
  useEffect(() => {
    if (isActive) {
      navigation.replace(nextRoute);
    }
  }, [isActive, navigation, nextRoute]);

  // Closing the prompt discards the typed digits and any verification that is still running.
  useAppStateListener('background', () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function handleVerified(): void {
    // Verification is asynchronous, and a session must not start after the parent has left this screen.
    if (navigation.isFocused()) {
      startSession();
    }
  }

  return (
    <Screen
      header={<Header />}
      footer={<Button variant="text" label={t('pin.forgot.link')} onPress={() => navigation.navigate('ForgotPin')} />}
    >
      <PinVerification message={t('pin.parentsOnly')} onVerified={handleVerified} />
    </Screen>
  );
}
