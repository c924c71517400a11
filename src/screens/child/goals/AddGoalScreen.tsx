import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/features/forms/FormScreen';
import { goalFormSchema } from '@/domain/schemas/goal';
import type { ScreenProps } from '@/navigation/types';
import { createGoal } from '@/services/goals';

import { GOAL_EMOJIS, GoalFields } from './GoalFields';

export function AddGoalScreen({ route }: ScreenProps<'AddGoal'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: { name: '', emoji: GOAL_EMOJIS[0], priceCents: '' },
  });

  return (
    <FormScreen
      title={t('goals.addTitle')}
      form={form}
      saveInput={(context, input) => createGoal(context, route.params.childId, input)}
    >
      <GoalFields control={form.control} />
    </FormScreen>
  );
}
