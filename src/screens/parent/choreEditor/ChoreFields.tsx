import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_CHORE_DESCRIPTION_LENGTH } from '@/domain/schemas/chore';

import { AssignmentFields } from './AssignmentFields';
import { ChoreSummary } from './ChoreSummary';
import { RecurrenceFields } from './RecurrenceFields';
import { RewardAndDateFields } from './RewardAndDateFields';
import { SharingOptions } from './SharingOptions';
import { TitleFields } from './TitleFields';
import type { ChoreFormControl } from './types';

export function ChoreFields({ control }: { control: ChoreFormControl }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <TitleFields control={control} />
      <RewardAndDateFields control={control} />
      <FormTextField
        control={control}
        name="description"
        label={t('choreEditor.description')}
        placeholder={t('choreEditor.descriptionPlaceholder')}
        maxLength={MAX_CHORE_DESCRIPTION_LENGTH}
        multiline
      />
      <AssignmentFields control={control} />
      <RecurrenceFields control={control} />
      <SharingOptions control={control} />
      <ChoreSummary control={control} />
    </>
  );
}
