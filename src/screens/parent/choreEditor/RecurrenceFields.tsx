import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeekdayPicker } from '@/components/features/WeekdayPicker';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { requiresWeekdays } from '@/domain/recurrence';

import { toggleItem } from './toggleItem';
import type { ChoreFormControl } from './types';

const MAIN_RECURRENCES = ['none', 'daily', 'weekly', 'monthly'] as const;
const WEEK_INTERVALS = ['weekly', 'biweekly'] as const;

export function RecurrenceFields({ control }: { control: ChoreFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field: recurrence } = useController({ control, name: 'recurrence' });
  const { field: weekdays } = useController({ control, name: 'weekdays' });
  const isWeekBased = requiresWeekdays(recurrence.value);
  const hasNoWeekday = isWeekBased && weekdays.value.length === 0;

  return (
    <Field label={t('choreEditor.repeats')} error={hasNoWeekday ? t('validation.weekdayRequired') : undefined}>
      <View className="gap-2.5">
        <ChipGroup
          label={t('choreEditor.repeats')}
          options={MAIN_RECURRENCES.map((value) => ({ value, label: t(`choreEditor.recurrences.${value}`) }))}
          selectedValues={[isWeekBased ? 'weekly' : recurrence.value]}
          onSelect={recurrence.onChange}
        />
        {isWeekBased && (
          <>
            <WeekdayPicker
              label={t('choreEditor.weekdays')}
              mode="checkbox"
              selectedWeekdays={weekdays.value}
              onSelect={(weekday) => weekdays.onChange(toggleItem(weekdays.value, weekday))}
            />
            <ChipGroup
              label={t('choreEditor.weekInterval')}
              options={WEEK_INTERVALS.map((value) => ({ value, label: t(`choreEditor.weekIntervals.${value}`) }))}
              selectedValues={[recurrence.value]}
              onSelect={recurrence.onChange}
            />
          </>
        )}
      </View>
    </Field>
  );
}
