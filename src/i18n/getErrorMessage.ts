import type { TFunction } from 'i18next';

import { DomainError, InsufficientBalanceError } from '@/domain/errors';

import type { NumberFormatters } from './numberFormatters';

/** Returns the text for a use case's error. An error without a code is a database failure, already rolled back. */
export function getErrorMessage(error: unknown, t: TFunction, { formatAmount }: NumberFormatters): string {
  if (error instanceof InsufficientBalanceError) {
    return t('errors.insufficient_balance', { amount: formatAmount(error.balanceCents) });
  }
  return error instanceof DomainError ? t(`errors.${error.code}`) : t('errors.write_failed');
}
