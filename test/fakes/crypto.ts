import { createHash } from 'node:crypto';

import type { CryptoProvider } from '@/platform/types';

function calculateSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns the same ids and salts on every run. Like real UUIDs, the ids do not sort in creation order. */
export function createFakeCrypto(): CryptoProvider {
  let sequenceNumber = 0;

  function generateHex(): string {
    sequenceNumber += 1;
    return calculateSha256(String(sequenceNumber)).slice(0, 32);
  }

  return {
    createId() {
      const hex = generateHex();
      return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20)}`;
    },
    createSalt: async () => generateHex(),
    hashSha256: async (text) => calculateSha256(text),
  };
}
