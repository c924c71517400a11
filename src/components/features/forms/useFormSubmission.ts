import type { ReactElement } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ServiceOperation, useSubmitMutation } from '@/hooks/useServiceMutation';
import { useShowToast } from '@/hooks/useShowToast';

import { useDiscardGuard } from './useDiscardGuard';

export interface FormSubmissionOptions<Values extends FieldValues, Input> {
  form: UseFormReturn<Values, unknown, Input>;
  /** The use case that receives the validated input. */
  saveInput: ServiceOperation<[NoInfer<Input>], unknown>;
  successMessage?: string;
}

interface FormSubmission {
  submitForm: () => void;
  errorMessage: string | undefined;
  discardDialog: ReactElement | null;
}

/** Saves a form and closes its route. A failed save keeps the form open with its values. */
export function useFormSubmission<Values extends FieldValues, Input>({
  form,
  saveInput,
  successMessage,
}: FormSubmissionOptions<Values, Input>): FormSubmission {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { discardDialog, closeForm } = useDiscardGuard(isDirty);
  const { mutate, errorMessage } = useSubmitMutation(saveInput, () => {
    closeForm();
    if (successMessage) {
      showToast(successMessage);
    }
  });
  const validateAndSave = form.handleSubmit((input) => mutate(input));

  // The field with the message can be scrolled out of view.
  const invalidFormMessage = Object.keys(errors).length > 0 ? t('validation.formInvalid') : undefined;

  return { submitForm: () => void validateAndSave(), errorMessage: invalidFormMessage ?? errorMessage, discardDialog };
}
