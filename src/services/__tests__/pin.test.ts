import { createTestFamily, TEST_PIN } from '@test/builders';
import type { TestPlatform } from '@test/fakes/platform';
import { matchErrorCode } from '@test/matchers';

import { createServiceContext, type ServiceContext } from '../context';
import { deletePin, getPinStatus, setPin, verifyPin } from '../pin';

let context: ServiceContext;
let platform: TestPlatform;

beforeEach(async () => {
  ({ context, platform } = await createTestFamily());
});

async function failAttempts(attemptCount: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await verifyPin(context, '0000');
  }
}

describe('setPin', () => {
  it('replaces the PIN and its length', async () => {
    await setPin(context, '012345');

    expect(await verifyPin(context, TEST_PIN)).toMatchObject({ isAccepted: false });
    expect(await verifyPin(context, '012345')).toMatchObject({ isAccepted: true, pinLength: 6 });
  });

  it('is not overwritten by a verification that is still running', async () => {
    await Promise.all([verifyPin(context, TEST_PIN), setPin(context, '012345')]);

    expect(await verifyPin(context, '012345')).toMatchObject({ isAccepted: true });
  });

  it('does not store the PIN as text', async () => {
    await setPin(context, '904817');

    expect([...platform.secureStore.entries.values()].join()).not.toContain('904817');
  });

  it.each(['123', '1234567', '12a4'])('refuses %j', async (pin) => {
    await expect(setPin(context, pin)).rejects.toThrow(matchErrorCode('invalid_input'));
  });
});

describe('deletePin', () => {
  it('is not undone by a verification that is still running', async () => {
    await Promise.all([verifyPin(context, TEST_PIN), deletePin(context)]);

    expect(await getPinStatus(context)).toBeNull();
  });
});

describe('the attempt count', () => {
  it('survives a restart', async () => {
    await failAttempts(4);

    expect(await getPinStatus(createServiceContext(platform))).toMatchObject({
      remainingAttemptCount: 1,
      remainingLockoutMs: 0,
    });
  });

  it('includes each of several overlapping attempts', async () => {
    await Promise.all(['0000', '1111', '2222'].map((pin) => verifyPin(context, pin)));

    expect(await getPinStatus(context)).toMatchObject({ remainingAttemptCount: 2 });
  });

  it('resets on the correct PIN', async () => {
    await failAttempts(4);

    expect(await verifyPin(context, TEST_PIN)).toMatchObject({ isAccepted: true, remainingAttemptCount: 5 });
  });
});

describe('the lockout after five wrong attempts', () => {
  beforeEach(() => failAttempts(5));

  it('refuses the correct PIN, also after a restart', async () => {
    platform.clock.advanceMs(59_999);

    expect(await verifyPin(createServiceContext(platform), TEST_PIN)).toMatchObject({
      isAccepted: false,
      remainingLockoutMs: 1,
    });
  });

  it('ends after 60 s with five new attempts', async () => {
    platform.clock.advanceMs(60_000);

    expect(await getPinStatus(context)).toMatchObject({ remainingAttemptCount: 5, remainingLockoutMs: 0 });
  });

  it('lasts at most 60 s after the clock moves backward', async () => {
    platform.clock.advanceDays(-365);
    expect(await getPinStatus(context)).toMatchObject({ remainingLockoutMs: 60_000 });

    platform.clock.advanceMs(60_000);
    expect(await verifyPin(context, TEST_PIN)).toMatchObject({ isAccepted: true });
  });
});

describe('secure store failures', () => {
  it('reports a missing secret as null and accepts no PIN', async () => {
    platform.secureStore.entries.clear();

    expect(await getPinStatus(context)).toBeNull();
    await expect(verifyPin(context, TEST_PIN)).rejects.toThrow(matchErrorCode('not_found'));
  });

  it('does not treat an unreadable store as a missing secret', async () => {
    platform.secureStore.setReadError(new Error('keychain locked'));

    await expect(getPinStatus(context)).rejects.toThrow(matchErrorCode('secure_store_unavailable'));
  });

  it('does not treat a malformed secret as a missing one', async () => {
    platform.secureStore.entries.set('parentSecret', '{}');

    await expect(getPinStatus(context)).rejects.toThrow(matchErrorCode('secure_store_unavailable'));
  });

  it('accepts no PIN while attempts cannot be recorded', async () => {
    platform.secureStore.setWriteError(new Error('keychain locked'));

    await expect(verifyPin(context, TEST_PIN)).rejects.toThrow(matchErrorCode('secure_store_unavailable'));
  });
});
