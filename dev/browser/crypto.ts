import type { CryptoProvider } from '@/platform/types';

const SALT_LENGTH_BYTES = 16;

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Uses Web Crypto, which browsers provide only on localhost and HTTPS. */
export function createBrowserCrypto(): CryptoProvider {
  return {
    createId: () => crypto.randomUUID(),
    createSalt: async () => encodeHex(crypto.getRandomValues(new Uint8Array(SALT_LENGTH_BYTES))),
    async hashSha256(text): Promise<string> {
      const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
      return encodeHex(new Uint8Array(digest));
    },
  };
}
