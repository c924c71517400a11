import { z } from 'zod';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_MS = 60_000;

export const pinSchema = z.string().regex(/^\d+$/).min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH);

export const parentSecretSchema = z.object({
  pinHash: z.string(),
  salt: z.string(),
  pinLength: z.int().min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH),
  failedAttempts: z.int().nonnegative(),
  lockedUntil: z.iso.datetime().nullable(),
});

export type ParentSecret = z.infer<typeof parentSecretSchema>;

export interface PinStatus {
  pinLength: number;
  remainingAttemptCount: number;
  /** 0 when a PIN may be entered. */
  remainingLockoutMs: number;
}

function getRemainingLockoutMs({ lockedUntil }: ParentSecret, now: Date): number {
  return lockedUntil === null ? 0 : Math.max(Date.parse(lockedUntil) - now.getTime(), 0);
}

function startLockout(secret: ParentSecret, now: Date): ParentSecret {
  return { ...secret, lockedUntil: new Date(now.getTime() + LOCKOUT_MS).toISOString() };
}

export function resetAttempts(secret: ParentSecret): ParentSecret {
  return { ...secret, failedAttempts: 0, lockedUntil: null };
}

export function recordFailedAttempt(secret: ParentSecret, now: Date): ParentSecret {
  const updatedSecret = { ...secret, failedAttempts: secret.failedAttempts + 1 };
  return updatedSecret.failedAttempts >= MAX_FAILED_ATTEMPTS ? startLockout(updatedSecret, now) : updatedSecret;
}

/**
 * Ends an expired lockout, and shortens to 60 s one that a backward clock change extended. Returns `secret` itself
 * when neither applies.
 */
export function refreshLockout(secret: ParentSecret, now: Date): ParentSecret {
  const remainingMs = getRemainingLockoutMs(secret, now);
  if (secret.lockedUntil !== null && remainingMs === 0) {
    return resetAttempts(secret);
  }
  return remainingMs > LOCKOUT_MS ? startLockout(secret, now) : secret;
}

export function toPinStatus(secret: ParentSecret, now: Date): PinStatus {
  return {
    pinLength: secret.pinLength,
    remainingAttemptCount: MAX_FAILED_ATTEMPTS - secret.failedAttempts,
    remainingLockoutMs: getRemainingLockoutMs(secret, now),
  };
}
