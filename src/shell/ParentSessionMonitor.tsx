import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { UserInputContext } from '@/components/ui/UserInputContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useParentSession } from '@/hooks/useParentSession';

import { useClockCheck } from './useClockCheck';

/** Ends the parent session when the app goes to the background or receives no input within the idle timeout. */
export function ParentSessionMonitor({ children }: PropsWithChildren): ReactElement {
  const { recordInput, endSessionIfIdle, handleBackground, handleForeground } = useParentSession();

  useClockCheck(endSessionIfIdle);
  useAppStateListener('active', handleForeground);
  useAppStateListener('background', handleBackground);

  return (
    <UserInputContext.Provider value={recordInput}>
      <View className="flex-1" onTouchStart={recordInput}>
        {children}
      </View>
    </UserInputContext.Provider>
  );
}
