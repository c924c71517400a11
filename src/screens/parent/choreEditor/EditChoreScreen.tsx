import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/features/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getWeekday } from '@/domain/dates';
import { normalizeRotation } from '@/domain/rotation';
import { choreFormSchema } from '@/domain/schemas/chore';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useShowToast } from '@/hooks/useShowToast';
import type { ScreenProps } from '@/navigation/types';
import { getChore, setChoreArchived, updateChore } from '@/services/chores';

import { ArchivedNotice } from './ArchivedNotice';
import { ChoreFields } from './ChoreFields';

export function EditChoreScreen({ navigation, route }: ScreenProps<'EditChore'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const showToast = useShowToast();
  const chore = useServiceQuery(getChore, route.params.choreId);
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  const form = useForm({
    resolver: zodResolver(choreFormSchema),
    defaultValues: {
      ...chore,
      rewardCents: formatAmountInput(chore.rewardCents),
      weekdays: chore.weekdays.length > 0 ? chore.weekdays : [getWeekday(chore.startDate)],
    },
  });
  const { isDirty } = form.formState;

  const archiving = useServiceMutation(setChoreArchived, {
    once: true,
    onSuccess: () => {
      showToast(t('choreEditor.archived'));
      form.reset();
      setIsClosing(true);
    },
  });

  // The discard guard blocks going back until the reset form has rendered.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  function archiveChore(): void {
    setIsConfirmingArchive(false);
    archiving.mutate(chore.id, true);
  }

  return (
    <FormScreen
      title={t('choreEditor.editTitle')}
      form={form}
      saveInput={(context, input) => updateChore(context, chore.id, normalizeRotation(input))}
      successMessage={t('choreEditor.saved')}
      dialog={
        isConfirmingArchive && (
          <ConfirmDialog
            icon="archive"
            title={t('choreEditor.archiveUnsaved.title')}
            message={t('choreEditor.archiveUnsaved.message', { title: chore.title })}
            confirmLabel={t('choreEditor.archiveUnsaved.confirm')}
            cancelLabel={t('common.discard.cancel')}
            destructive
            onConfirm={archiveChore}
            onCancel={() => setIsConfirmingArchive(false)}
          />
        )
      }
    >
      {chore.archived && !isClosing && <ArchivedNotice choreId={chore.id} />}
      <ChoreFields control={form.control} />
      {!chore.archived && (
        <Button
          variant="dangerText"
          icon="archive-outline"
          label={t('choreEditor.archive')}
          onPress={isDirty ? () => setIsConfirmingArchive(true) : archiveChore}
        />
      )}
    </FormScreen>
  );
}
