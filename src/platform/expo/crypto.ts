import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from '../types';

const SALT_LENGTH_BYTES = 16;

async function createSalt(): Promise<string> {
  // The synchronous getRandomBytes can fall back to Math.random in development.
  const bytes = await getRandomBytesAsync(SALT_LENGTH_BYTES);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createExpoCrypto(): CryptoProvider {
  return {
    createId: randomUUID,
    createSalt,
    hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
