import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { ChildFormValues, NewChild } from '@/domain/schemas/child';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useShowToast } from '@/hooks/useShowToast';
import { createChild } from '@/services/children';

/** Saves the child and opens an empty form, so that adding siblings on first run needs no PIN. */
export function AddAnotherButton({ form }: { form: UseFormReturn<ChildFormValues, unknown, NewChild> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const creation = useServiceMutation(createChild, {
    once: true,
    onSuccess: () => {
      navigation.dispatch(StackActions.replace('AddChild'));
      showToast(t('childEditor.added', { name: form.getValues('name').trim() }));
    },
  });
  const validateAndSave = form.handleSubmit((input) => creation.mutate(input));

  return (
    <Button
      variant="text"
      icon="person-add-outline"
      label={t('childEditor.addAnother')}
      onPress={() => void validateAndSave()}
    />
  );
}
