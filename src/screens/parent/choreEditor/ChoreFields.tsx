import type { ReactElement } from 'react';

import { AssignmentFields } from './AssignmentFields';
import { ChoreSummary } from './ChoreSummary';
import { DescriptionFields } from './DescriptionFields';
import { RecurrenceFields } from './RecurrenceFields';
import { RewardAndDateFields } from './RewardAndDateFields';
import { SharingOptions } from './SharingOptions';
import type { ChoreFormControl } from './types';

export function ChoreFields({ control }: { control: ChoreFormControl }): ReactElement {
  return (
    <>
      <DescriptionFields control={control} />
      <RewardAndDateFields control={control} />
      <AssignmentFields control={control} />
      <RecurrenceFields control={control} />
      <SharingOptions control={control} />
      <ChoreSummary control={control} />
    </>
  );
}
