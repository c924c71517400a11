import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/features/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { goalFormSchema } from '@/domain/schemas/goal';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { deleteGoal, getGoal, updateGoal } from '@/services/goals';

import { GoalFields } from './GoalFields';

export function EditGoalScreen({ navigation, route }: ScreenProps<'EditGoal'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const goal = useServiceQuery(getGoal, route.params.goalId);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal = useSubmitMutation(deleteGoal, () => navigation.popTo('ChildHome', { childId: goal.childId }));
  const form = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: { name: goal.name, emoji: goal.emoji, priceCents: formatAmountInput(goal.priceCents) },
  });

  return (
    <FormScreen
      title={t('goals.editTitle')}
      form={form}
      saveInput={(context, input) => updateGoal(context, goal.id, input)}
      dialog={
        isConfirmingRemoval && (
          <ConfirmDialog
            icon="trash"
            title={t('goals.remove.title', { name: goal.name })}
            message={t('goals.remove.message')}
            confirmLabel={t('goals.remove.confirm')}
            cancelLabel={t('goals.remove.cancel')}
            error={removal.errorMessage}
            destructive
            onConfirm={() => removal.mutate(goal.id)}
            onCancel={() => setIsConfirmingRemoval(false)}
          />
        )
      }
    >
      {goal.state === 'requested' && <Notice icon="time" message={t('goals.editCancelsRequest')} />}
      <GoalFields control={form.control} />
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('goals.remove.action')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
    </FormScreen>
  );
}
