export type ErrorCode =
  | 'invalid_input'
  | 'not_found'
  | 'family_exists'
  | 'insufficient_balance'
  | 'balance_limit'
  | 'not_voidable'
  | 'invalid_transition'
  | 'not_scheduled'
  | 'not_assigned'
  | 'outside_claim_window'
  | 'already_claimed'
  | 'claim_limit'
  | 'goal_limit'
  | 'secure_store_unavailable'
  | 'backup_unrecognized'
  | 'backup_damaged'
  | 'backup_newer_version'
  | 'backup_too_large'
  | 'file_unreadable'
  | 'share_failed';

/** An expected refusal. `message` is for developers; the UI derives its text from `code`. */
export class DomainError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DomainError';
    this.code = code;
  }
}

export class InsufficientBalanceError extends DomainError {
  readonly balanceCents: number;

  constructor(amountCents: number, balanceCents: number) {
    super('insufficient_balance', `amountCents ${amountCents} exceeds balanceCents ${balanceCents}`);
    this.balanceCents = balanceCents;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof DomainError && error.code === code;
}
