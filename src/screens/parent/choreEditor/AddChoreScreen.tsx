import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/features/forms/FormScreen';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { ChoreSuggestion } from '@/domain/choreSuggestions';
import { getWeekday } from '@/domain/dates';
import { normalizeRotation } from '@/domain/rotation';
import { choreFormSchema, type ChoreFormValues } from '@/domain/schemas/chore';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { createChore } from '@/services/chores';

import { DEFAULT_CHORE_EMOJI } from './choreEmojis';
import { ChoreFields } from './ChoreFields';
import { SuggestionChips } from './SuggestionChips';

const TEXT_FIELD_NAMES = ['title', 'description', 'rewardCents'] as const;

export function AddChoreScreen({ route }: ScreenProps<'AddChore'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const { startDate, suggestion: initialSuggestion } = route.params;
  const [pendingSuggestion, setPendingSuggestion] = useState<ChoreSuggestion | null>(null);

  function mergeSuggestion(values: ChoreFormValues, suggestion: ChoreSuggestion): ChoreFormValues {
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
    defaultValues: initialSuggestion ? mergeSuggestion(emptyValues, initialSuggestion) : emptyValues,
  });
  const [prefilledValues, setPrefilledValues] = useState(emptyValues);

  function applySuggestion(suggestion: ChoreSuggestion): void {
    const values = mergeSuggestion(form.getValues(), suggestion);
    form.reset(values, { keepDefaultValues: true });
    setPrefilledValues(values);
    setPendingSuggestion(null);
  }

  function selectSuggestion(suggestion: ChoreSuggestion): void {
    const values = form.getValues();
    const hasTypedText = TEXT_FIELD_NAMES.some((name) => values[name] !== '' && values[name] !== prefilledValues[name]);
    if (hasTypedText) {
      setPendingSuggestion(suggestion);
    } else {
      applySuggestion(suggestion);
    }
  }

  return (
    <FormScreen
      title={t('choreEditor.addTitle')}
      form={form}
      saveInput={(context, input) => createChore(context, normalizeRotation(input))}
      successMessage={t('choreEditor.posted')}
      dialog={
        pendingSuggestion && (
          <ConfirmDialog
            icon="bulb"
            title={t('choreEditor.replaceText.title')}
            message={t('choreEditor.replaceText.message', { title: pendingSuggestion.title })}
            confirmLabel={t('choreEditor.replaceText.confirm')}
            cancelLabel={t('choreEditor.replaceText.cancel')}
            onConfirm={() => applySuggestion(pendingSuggestion)}
            onCancel={() => setPendingSuggestion(null)}
          />
        )
      }
    >
      {!initialSuggestion && <SuggestionChips control={form.control} onSelect={selectSuggestion} />}
      <ChoreFields control={form.control} />
    </FormScreen>
  );
}
