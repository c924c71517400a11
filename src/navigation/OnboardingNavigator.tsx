import { type ReactElement, useEffect } from 'react';

import { useParentSession } from '@/hooks/useParentSession';
import { CreatePinScreen } from '@/screens/onboarding/CreatePinScreen';
import { RestoreBackupScreen } from '@/screens/onboarding/RestoreBackupScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';

import { Stack } from './Stack';
import { StackContainer } from './StackContainer';

export function OnboardingNavigator(): ReactElement {
  const { endSession } = useParentSession();

  // The session that erased a family must not carry over to the next one.
  useEffect(() => endSession(), [endSession]);

  return (
    <StackContainer>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CreatePin" component={CreatePinScreen} />
      <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
    </StackContainer>
  );
}
