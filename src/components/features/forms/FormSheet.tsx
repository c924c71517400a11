import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { BottomSheet } from '@/components/layout/BottomSheet';
import { SubmitButton } from '@/components/ui/SubmitButton';

import { type FormSubmissionOptions, useFormSubmission } from './useFormSubmission';

interface FormSheetProps<Values extends FieldValues, Input> extends FormSubmissionOptions<Values, Input> {
  header: ReactNode;
  submitButton: Pick<ComponentProps<typeof SubmitButton>, 'label' | 'icon' | 'variant' | 'disabled'>;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues, Input>({
  header,
  submitButton,
  children,
  ...submissionOptions
}: FormSheetProps<Values, Input>): ReactElement {
  const { submitForm, errorMessage, discardDialog } = useFormSubmission(submissionOptions);

  return (
    <BottomSheet
      header={header}
      footer={<SubmitButton {...submitButton} error={errorMessage} onPress={submitForm} />}
      dialog={discardDialog}
    >
      {children}
    </BottomSheet>
  );
}
