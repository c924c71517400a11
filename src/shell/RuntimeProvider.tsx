import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

import { type Runtime, RuntimeContext } from '@/hooks/useRuntime';
import type { Platform } from '@/platform/types';
import { createServiceContext, type ServiceContext } from '@/services/context';
import { createParentSessionStore } from '@/stores/parentSessionStore';
import { createToastStore } from '@/stores/toastStore';

import { createQueryClient } from './createQueryClient';
import { DatabaseOpenError } from './DatabaseOpenError';

function openServiceContext(platform: Platform): ServiceContext {
  try {
    return createServiceContext(platform);
  } catch (cause) {
    throw new DatabaseOpenError(`The database could not be opened or migrated: ${String(cause)}`, { cause });
  }
}

function createRuntime(platform: Platform): Runtime {
  return {
    serviceContext: openServiceContext(platform),
    haptics: platform.haptics,
    locale: platform.locale,
    parentSessionStore: createParentSessionStore(platform.clock),
    toastStore: createToastStore(),
  };
}

interface RuntimeProviderProps {
  platform: Platform;
  children: ReactNode;
}

export function RuntimeProvider({ platform, children }: RuntimeProviderProps): ReactElement {
  const [runtime] = useState(() => createRuntime(platform));
  const [queryClient] = useState(createQueryClient);

  return (
    <RuntimeContext.Provider value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext.Provider>
  );
}
