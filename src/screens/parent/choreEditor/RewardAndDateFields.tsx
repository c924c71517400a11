import { cx } from 'class-variance-authority';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AmountField } from '@/components/features/AmountField';
import { MonthCalendar } from '@/components/features/calendar/MonthCalendar';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { getWeekday, toYearMonth } from '@/domain/dates';
import type { LocalDate, YearMonth } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';

import type { ChoreFormControl } from './types';

export function RewardAndDateFields({ control }: { control: ChoreFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { field: startDate } = useController({ control, name: 'startDate' });
  const { field: weekdays } = useController({ control, name: 'weekdays' });
  const recurrence = useWatch({ control, name: 'recurrence' });
  const [openMonth, setOpenMonth] = useState<YearMonth | null>(null);
  const isOpen = openMonth !== null;
  const dateLabel = recurrence === 'none' ? t('choreEditor.date') : t('choreEditor.startDate');

  function togglePicker(): void {
    Keyboard.dismiss();
    setOpenMonth(isOpen ? null : toYearMonth(startDate.value));
  }

  function selectDate(date: LocalDate): void {
    const repeatsOnStartWeekdayOnly = weekdays.value.every((weekday) => weekday === getWeekday(startDate.value));
    if (repeatsOnStartWeekdayOnly) {
      weekdays.onChange([getWeekday(date)]);
    }
    startDate.onChange(date);
    setOpenMonth(null);
  }

  return (
    <>
      <View className="flex-row gap-2.5">
        <AmountField control={control} name="rewardCents" label={t('choreEditor.reward')} className="flex-1" />
        <Field label={dateLabel} className="flex-1">
          <PressableScale
            aria-label={`${dateLabel}, ${formatRelativeDate(startDate.value)}`}
            aria-expanded={isOpen}
            className={cx(
              'min-h-[54px] flex-row items-center gap-2 rounded-input border bg-card pl-3 pr-1',
              isOpen ? 'border-primary-text' : 'border-border',
            )}
            onPress={togglePicker}
          >
            <Icon name="calendar-outline" size={20} />
            <Text className="flex-1">{formatRelativeDate(startDate.value)}</Text>
          </PressableScale>
        </Field>
      </View>
      {isOpen && (
        <MonthCalendar
          month={openMonth}
          selectedDate={startDate.value}
          onChangeMonth={setOpenMonth}
          onSelectDate={selectDate}
        />
      )}
    </>
  );
}
