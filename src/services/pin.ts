import { DomainError } from '@/domain/errors';
import {
  type ParentSecret,
  parentSecretSchema,
  pinSchema,
  type PinStatus,
  recordFailedAttempt,
  refreshLockout,
  resetAttempts,
  toPinStatus,
} from '@/domain/pin';
import { parseInput } from '@/domain/schemas/parseInput';

import type { ServiceContext } from './context';
import { runWithErrorCode } from './runWithErrorCode';

const SECRET_KEY = 'parentSecret';

export interface PinVerificationResult extends PinStatus {
  isAccepted: boolean;
}

const latestOperations = new WeakMap<ServiceContext, Promise<unknown>>();

/** Runs `operation` after the previous one settles, so that no update of the secret overwrites a later one. */
function runSerially<Result>(context: ServiceContext, operation: () => Promise<Result>): Promise<Result> {
  const previousOperation = latestOperations.get(context) ?? Promise.resolve();
  const result = previousOperation.then(operation, operation);
  latestOperations.set(context, result);
  return result;
}

function readSecret({ secureStore }: ServiceContext): Promise<ParentSecret | null> {
  return runWithErrorCode('secure_store_unavailable', async () => {
    const json = await secureStore.getItem(SECRET_KEY);
    return json === null ? null : parentSecretSchema.parse(JSON.parse(json));
  });
}

function writeSecret({ secureStore }: ServiceContext, secret: ParentSecret): Promise<void> {
  return runWithErrorCode('secure_store_unavailable', () => secureStore.setItem(SECRET_KEY, JSON.stringify(secret)));
}

/** Reads the secret, and stores any change that the passage of time makes to its lockout. */
async function loadCurrentSecret(context: ServiceContext, now: Date): Promise<ParentSecret | null> {
  const storedSecret = await readSecret(context);
  if (storedSecret === null) {
    return null;
  }
  const secret = refreshLockout(storedSecret, now);
  if (secret !== storedSecret) {
    await writeSecret(context, secret);
  }
  return secret;
}

/** Resolves to `null` when the store holds no secret, and rejects with `secure_store_unavailable` when unreadable. */
export function getPinStatus(context: ServiceContext): Promise<PinStatus | null> {
  return runSerially(context, async () => {
    const now = context.clock.getNow();
    const secret = await loadCurrentSecret(context, now);
    return secret && toPinStatus(secret, now);
  });
}

/** Replaces any stored secret. The caller verifies the current PIN first where one exists. */
export async function setPin(context: ServiceContext, pin: string): Promise<void> {
  parseInput(pinSchema, pin);
  const salt = await context.crypto.createSalt();
  const pinHash = await context.crypto.hashSha256(salt + pin);
  const secret: ParentSecret = { pinHash, salt, pinLength: pin.length, failedAttempts: 0, lockedUntil: null };
  await runSerially(context, () => writeSecret(context, secret));
}

/** Counts one attempt. During a lockout, no PIN is accepted or counted. */
export function verifyPin(context: ServiceContext, pin: string): Promise<PinVerificationResult> {
  return runSerially(context, async () => {
    const now = context.clock.getNow();
    const secret = await loadCurrentSecret(context, now);
    if (secret === null) {
      throw new DomainError('not_found', `secure store key ${SECRET_KEY} does not exist`);
    }
    if (secret.lockedUntil !== null) {
      return { ...toPinStatus(secret, now), isAccepted: false };
    }

    const isAccepted = (await context.crypto.hashSha256(secret.salt + pin)) === secret.pinHash;
    const updatedSecret = isAccepted ? resetAttempts(secret) : recordFailedAttempt(secret, now);
    // Both outcomes write, so a store that cannot count attempts does not allow unlimited guesses.
    await writeSecret(context, updatedSecret);
    return { ...toPinStatus(updatedSecret, now), isAccepted };
  });
}

export function deletePin(context: ServiceContext): Promise<void> {
  return runSerially(context, () =>
    runWithErrorCode('secure_store_unavailable', () => context.secureStore.deleteItem(SECRET_KEY)),
  );
}
