import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/features/AmountField';
import { FormScreen } from '@/components/features/forms/FormScreen';
import { childFormSchema, type ChildFormValues, type NewChild } from '@/domain/schemas/child';
import type { Child } from '@/domain/types';
import type { ServiceOperation } from '@/hooks/useServiceMutation';

import { AddAnotherButton } from './AddAnotherButton';
import { AllowanceFields } from './AllowanceFields';
import { IdentityFields } from './IdentityFields';
import { RateField } from './RateField';

interface ChildFormProps {
  title: string;
  /** Absent when adding a child. */
  savedChild?: Child;
  defaultValues: ChildFormValues;
  saveChild: ServiceOperation<[NewChild], unknown>;
  /** Actions shown below the fields. */
  children?: ReactNode;
}

export function ChildForm({ title, savedChild, defaultValues, saveChild, children }: ChildFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(childFormSchema), defaultValues });
  const { control } = form;

  return (
    <FormScreen title={title} form={form} saveInput={saveChild}>
      <IdentityFields control={control} />
      {!savedChild && (
        <AmountField
          control={control}
          name="startingBalanceCents"
          label={t('childEditor.startingBalance')}
          hint={t('childEditor.startingBalanceHint')}
        />
      )}
      <RateField control={control} savedBalanceCents={savedChild?.balanceCents} />
      <AllowanceFields control={control} savedChild={savedChild} />
      {!savedChild && <AddAnotherButton form={form} />}
      {children}
    </FormScreen>
  );
}
