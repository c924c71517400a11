import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/features/AmountField';
import { WeekdayPicker } from '@/components/features/WeekdayPicker';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { getLastProcessedDate } from '@/domain/accrual';
import { getNextAllowanceDate } from '@/domain/allowance';
import { ALLOWANCE_FREQUENCIES, type AllowanceFrequency, type Child } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useToday } from '@/hooks/useToday';
import { getFamily } from '@/services/family';

import { MonthDayPicker } from './MonthDayPicker';
import type { ChildFormControl } from './types';

/** Valid for both frequencies: Monday, or the first of the month. */
export const DEFAULT_ALLOWANCE_DAY = 1;

interface AllowanceFieldsProps {
  control: ChildFormControl;
  savedChild: Child | undefined;
}

export function AllowanceFields({ control, savedChild }: AllowanceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { lastAccrualDate } = useServiceQuery(getFamily);
  const { field: frequency } = useController({ control, name: 'allowanceFreq' });
  const { field: day } = useController({ control, name: 'allowanceDay' });
  const timing = { allowanceFreq: frequency.value, allowanceDay: day.value };
  const nextDate = getNextAllowanceDate(timing, today, getLastProcessedDate(lastAccrualDate));
  const dayLabel = t('childEditor.allowanceDay');

  function selectFrequency(newFrequency: AllowanceFrequency): void {
    if (newFrequency !== frequency.value) {
      day.onChange(newFrequency === savedChild?.allowanceFreq ? savedChild.allowanceDay : DEFAULT_ALLOWANCE_DAY);
      frequency.onChange(newFrequency);
    }
  }

  return (
    <>
      <Field label={t('childEditor.allowance')}>
        <ChipGroup
          label={t('childEditor.allowance')}
          options={ALLOWANCE_FREQUENCIES.map((value) => ({ value, label: t(`childEditor.frequencies.${value}`) }))}
          selectedValues={[frequency.value]}
          onSelect={selectFrequency}
        />
      </Field>
      {nextDate !== null && (
        <>
          <AmountField control={control} name="allowanceAmountCents" label={t('childEditor.allowanceAmount')} />
          <Field label={dayLabel}>
            {frequency.value === 'weekly' ? (
              <WeekdayPicker label={dayLabel} mode="radio" selectedWeekdays={[day.value]} onSelect={day.onChange} />
            ) : (
              <MonthDayPicker label={dayLabel} selectedDay={day.value} onSelect={day.onChange} />
            )}
          </Field>
          <Notice icon="calendar" message={t('childEditor.nextAllowance', { date: formatDate(nextDate, 'short') })} />
        </>
      )}
    </>
  );
}
