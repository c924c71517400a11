import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

/** Translates a form error whose `message` is an i18n key, such as `validation.childNameRequired`. */
export function useValidationMessage(error: { message?: string } | undefined): string | undefined {
  const { t } = useTranslation();
  return error?.message ? t(error.message as ParseKeys) : undefined;
}
