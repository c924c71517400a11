import { digestStringAsync, getRandomBytesAsync, randomUUID } from 'expo-crypto';

import { createExpoCrypto } from '../crypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
  getRandomBytesAsync: jest.fn(),
  randomUUID: jest.fn(),
}));

it('uses a random UUID as an id', () => {
  jest.mocked(randomUUID).mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962');

  expect(createExpoCrypto().createId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

it('encodes a 16-byte salt as zero-padded hexadecimal', async () => {
  jest.mocked(getRandomBytesAsync).mockImplementation(async (byteCount) => new Uint8Array(byteCount).fill(10));

  expect(await createExpoCrypto().createSalt()).toBe('0a'.repeat(16));
});

it('hashes with SHA-256', async () => {
  jest.mocked(digestStringAsync).mockImplementation(async (algorithm, text) => `${algorithm}(${text})`);

  expect(await createExpoCrypto().hashSha256('text')).toBe('SHA-256(text)');
});
