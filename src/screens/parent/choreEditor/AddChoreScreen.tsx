import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/features/forms/FormScreen';
import type { ChoreSuggestion } from '@/domain/choreSuggestions';
import { getWeekday } from '@/domain/dates';
import { choreFormSchema, type ChoreFormValues } from '@/domain/schemas/chore';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { createChore } from '@/services/chores';

import { DEFAULT_CHORE_EMOJI } from './choreEmojis';
import { ChoreFields } from './ChoreFields';
import { SuggestionChips } from './SuggestionChips';

export function AddChoreScreen({ route }: ScreenProps<'AddChore'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const { startDate, suggestion: initialSuggestion } = route.params;

  function applySuggestion(values: ChoreFormValues, suggestion: ChoreSuggestion): ChoreFormValues {
    return { ...values, ...suggestion, rewardCents: formatAmountInput(suggestion.rewardCents) };
  }

  const emptyValues: ChoreFormValues = {
    title: '',
    description: '',
    emoji: DEFAULT_CHORE_EMOJI,
    rewardCents: '',
    assignmentMode: 'all',
    assignees: [],
    startDate,
    recurrence: 'none',
    weekdays: [getWeekday(startDate)],
    maxClaims: 1,
  };
  const form = useForm({
    resolver: zodResolver(choreFormSchema),
    defaultValues: initialSuggestion ? applySuggestion(emptyValues, initialSuggestion) : emptyValues,
  });

  return (
    <FormScreen
      title={t('choreEditor.addTitle')}
      form={form}
      saveInput={createChore}
      successMessage={t('choreEditor.posted')}
    >
      {!initialSuggestion && (
        <SuggestionChips
          control={form.control}
          onSelect={(suggestion) =>
            form.reset(applySuggestion(form.getValues(), suggestion), { keepDefaultValues: true })
          }
        />
      )}
      <ChoreFields control={form.control} />
    </FormScreen>
  );
}
