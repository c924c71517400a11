import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useParentSession } from '@/hooks/useParentSession';
import { useIsPinMissing } from '@/hooks/usePinStatus';
import { ForgotPinScreen } from '@/screens/profiles/ForgotPinScreen';
import { PinPromptScreen } from '@/screens/profiles/PinPromptScreen';
import { ProfilePickerScreen } from '@/screens/profiles/ProfilePickerScreen';
import { ReplacePinScreen } from '@/screens/profiles/ReplacePinScreen';

import { childScreens } from './childScreens';
import { ledgerScreens } from './ledgerScreens';
import { parentScreens } from './parentScreens';
import { Stack } from './Stack';
import { StackContainer } from './StackContainer';

/** A session is already active on mount only at the end of first run, which continues to Add Child. */
const FIRST_RUN_STATE: InitialState = { routes: [{ name: 'ProfilePicker' }, { name: 'AddChild' }] };

export function FamilyNavigator(): ReactElement | null {
  const isPinMissing = useIsPinMissing();
  const session = useParentSession();

  if (isPinMissing === undefined) {
    return null;
  }
  if (isPinMissing) {
    return (
      <StackContainer>
        <Stack.Screen name="ReplacePin" component={ReplacePinScreen} />
      </StackContainer>
    );
  }
  return (
    <StackContainer initialState={session.isActive ? FIRST_RUN_STATE : undefined}>
      <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
      <Stack.Screen name="PinPrompt" component={PinPromptScreen} />
      <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
      {session.isActive ? parentScreens : childScreens}
      {/* A changed key removes these routes, so one that a parent opened closes with the session. */}
      <Stack.Group navigationKey={session.isActive ? 'parent' : 'child'}>{ledgerScreens}</Stack.Group>
    </StackContainer>
  );
}
