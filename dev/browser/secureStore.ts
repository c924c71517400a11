import type { SecureStore } from '@/platform/types';

import { throwIfFaultActive } from '../faults';

const KEY_PREFIX = 'centling.secureStore.';

/** Stores entries unencrypted in localStorage. */
export function createBrowserSecureStore(): SecureStore {
  return {
    async getItem(key): Promise<string | null> {
      throwIfFaultActive('secureStore');
      return localStorage.getItem(KEY_PREFIX + key);
    },
    async setItem(key, value): Promise<void> {
      throwIfFaultActive('secureStore');
      localStorage.setItem(KEY_PREFIX + key, value);
    },
    async deleteItem(key): Promise<void> {
      throwIfFaultActive('secureStore');
      localStorage.removeItem(KEY_PREFIX + key);
    },
  };
}
