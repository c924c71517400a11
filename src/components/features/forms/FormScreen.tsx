import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';

import { type FormSubmissionOptions, useFormSubmission } from './useFormSubmission';

interface FormScreenProps<Values extends FieldValues, Input> extends FormSubmissionOptions<Values, Input> {
  title: string;
  dialog?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Input>({
  title,
  dialog,
  children,
  ...submissionOptions
}: FormScreenProps<Values, Input>): ReactElement {
  const { t } = useTranslation();
  const { submitForm, errorMessage, discardDialog } = useFormSubmission(submissionOptions);

  return (
    <Screen
      header={<Header title={title} />}
      footer={<SubmitButton label={t('common.save')} error={errorMessage} onPress={submitForm} />}
      dialog={discardDialog ?? dialog}
    >
      {children}
    </Screen>
  );
}
