import { DomainError, type ErrorCode } from '@/domain/errors';

/** Runs a platform operation, and rethrows its failure as a `DomainError` with `code`. */
export async function runWithErrorCode<Result>(code: ErrorCode, operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new DomainError(code, `platform operation failed with code ${code}`, { cause });
  }
}
