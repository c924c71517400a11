import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/features/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { getWeekday } from '@/domain/dates';
import { choreFormSchema } from '@/domain/schemas/chore';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useShowToast } from '@/hooks/useShowToast';
import type { ScreenProps } from '@/navigation/types';
import { getChore, setChoreArchived, updateChore } from '@/services/chores';

import { ChoreFields } from './ChoreFields';

export function EditChoreScreen({ navigation, route }: ScreenProps<'EditChore'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const showToast = useShowToast();
  const chore = useServiceQuery(getChore, route.params.choreId);

  const form = useForm({
    resolver: zodResolver(choreFormSchema),
    defaultValues: {
      ...chore,
      rewardCents: formatAmountInput(chore.rewardCents),
      weekdays: chore.weekdays.length > 0 ? chore.weekdays : [getWeekday(chore.startDate)],
    },
  });
  const archiving = useServiceMutation(setChoreArchived, {
    once: true,
    onSuccess: () => {
      showToast(chore.archived ? t('chores.restore.done') : t('choreEditor.archived'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('choreEditor.editTitle')}
      form={form}
      saveInput={(context, input) => updateChore(context, chore.id, input)}
      successMessage={t('choreEditor.saved')}
    >
      <ChoreFields control={form.control} />
      <Button
        variant={chore.archived ? 'text' : 'dangerText'}
        icon="archive-outline"
        label={chore.archived ? t('choreEditor.restore') : t('choreEditor.archive')}
        onPress={() => archiving.mutate(chore.id, !chore.archived)}
      />
    </FormScreen>
  );
}
