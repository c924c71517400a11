import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PeriodSwitcher } from '@/components/ui/PeriodSwitcher';
import { Text } from '@/components/ui/Text';
import { addCalendarMonths, listWeekdays } from '@/domain/dates';
import { buildMonthGrid } from '@/domain/monthGrid';
import type { LocalDate, YearMonth } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useToday } from '@/hooks/useToday';
import { getFamily } from '@/services/family';

import { CalendarDay, type DayDots } from './CalendarDay';

interface MonthCalendarProps {
  month: YearMonth;
  selectedDate: LocalDate;
  onChangeMonth: (month: YearMonth) => void;
  onSelectDate: (date: LocalDate) => void;
  getDayDots?: (date: LocalDate) => DayDots | undefined;
}

export function MonthCalendar({
  month,
  selectedDate,
  onChangeMonth,
  onSelectDate,
  getDayDots,
}: MonthCalendarProps): ReactElement {
  const { formatMonth, formatWeekday } = useFormatters();
  const { weekStart } = useServiceQuery(getFamily);
  const today = useToday();

  return (
    <Card padded={false} className="px-1.5 pb-2 pt-1">
      <PeriodSwitcher
        title={formatMonth(month)}
        onPrevious={() => onChangeMonth(addCalendarMonths(month, -1))}
        onNext={() => onChangeMonth(addCalendarMonths(month, 1))}
      />
      <View aria-hidden className="flex-row pb-1.5">
        {listWeekdays(weekStart).map((weekday) => (
          <Text key={weekday} variant="caption" tone="muted" maxFontSizeMultiplier={1.2} className="flex-1 text-center">
            {formatWeekday(weekday, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {buildMonthGrid(month, weekStart).map((week, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {week.map((date, columnIndex) => (
            <View key={columnIndex} testID="calendar-cell" className="flex-1">
              {date !== null && (
                <CalendarDay
                  date={date}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  dots={getDayDots?.(date)}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
