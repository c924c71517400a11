import type { ErrorCode } from '@/domain/errors';

/** Returns a `toThrow` argument that matches a `DomainError` with `code`. */
export function matchErrorCode(code: ErrorCode) {
  return expect.objectContaining({ code }) as Error;
}
