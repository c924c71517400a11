import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { openDatabaseSync } from 'expo-sqlite';

import { createExpoPlatform } from '../platform';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-secure-store');

afterEach(() => jest.clearAllMocks());

describe('openDatabase', () => {
  it('is deferred, so that the app can show a failure', () => {
    createExpoPlatform();

    expect(openDatabaseSync).not.toHaveBeenCalled();
  });

  it('opens centling.db', () => {
    createExpoPlatform().openDatabase();

    expect(openDatabaseSync).toHaveBeenCalledWith('centling.db');
  });
});

describe('secureStore', () => {
  it('resolves to null for a missing entry', async () => {
    jest.mocked(getItemAsync).mockResolvedValueOnce(null);

    expect(await createExpoPlatform().secureStore.getItem('secret')).toBeNull();
  });

  it('rejects for an unreadable entry', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('decryption failed'));

    await expect(createExpoPlatform().secureStore.getItem('secret')).rejects.toThrow('decryption failed');
  });

  it('writes with the default keychain options', async () => {
    await createExpoPlatform().secureStore.setItem('secret', 'value');

    expect(setItemAsync).toHaveBeenCalledWith('secret', 'value');
  });

  it('deletes an entry', async () => {
    await createExpoPlatform().secureStore.deleteItem('secret');

    expect(deleteItemAsync).toHaveBeenCalledWith('secret');
  });
});
