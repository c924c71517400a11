import type { SecureStore } from '@/platform/types';

export interface FakeSecureStore extends SecureStore {
  readonly entries: Map<string, string>;
  /** Makes `getItem` reject with `error` until it is set to `null`. */
  setReadError(error: Error | null): void;
  /** Makes `setItem` and `deleteItem` reject with `error` until it is set to `null`. */
  setWriteError(error: Error | null): void;
}

export function createFakeSecureStore(): FakeSecureStore {
  const entries = new Map<string, string>();
  let readError: Error | null = null;
  let writeError: Error | null = null;

  return {
    entries,
    async getItem(key) {
      if (readError) {
        throw readError;
      }
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      if (writeError) {
        throw writeError;
      }
      entries.set(key, value);
    },
    async deleteItem(key) {
      if (writeError) {
        throw writeError;
      }
      entries.delete(key);
    },
    setReadError(error) {
      readError = error;
    },
    setWriteError(error) {
      writeError = error;
    },
  };
}
