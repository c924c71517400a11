import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/i18n';
import type { Platform } from '@/platform/types';
import { AppContent } from '@/shell/AppContent';
import { ErrorBoundary } from '@/shell/ErrorBoundary';
import { RuntimeProvider } from '@/shell/RuntimeProvider';

export function App({ platform }: { platform: Platform }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary>
              <RuntimeProvider platform={platform}>
                <AppContent />
              </RuntimeProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
