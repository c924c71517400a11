import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayDots } from '@/components/features/calendar/CalendarDay';
import { MonthCalendar } from '@/components/features/calendar/MonthCalendar';
import { getMonthRange, toYearMonth } from '@/domain/dates';
import type { LocalDate, YearMonth } from '@/domain/types';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useToday } from '@/hooks/useToday';
import { listChildren } from '@/services/children';
import { getCalendarMarkers } from '@/services/occurrences';
import { useThemeColors } from '@/theme/useThemeColors';

interface ChoreCalendarProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** Shows the month of `selectedDate`, with a dot for each child who has a chore and one for chores open to all. */
export function ChoreCalendar({ selectedDate, onSelectDate }: ChoreCalendarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const today = useToday();
  const month = toYearMonth(selectedDate);
  const markers = useServiceQuery(getCalendarMarkers, month);
  const children = useServiceQuery(listChildren);

  function getDayDots(date: LocalDate): DayDots | undefined {
    const marker = markers[date];
    if (!marker) {
      return undefined;
    }
    const childColors = children.filter((child) => marker.childIds.includes(child.id)).map((child) => child.color);
    return {
      colors: marker.hasSharedChore ? [...childColors, colors.foreground] : childColors,
      label: t('chores.choreCount', { count: marker.choreCount }),
    };
  }

  function changeMonth(newMonth: YearMonth): void {
    onSelectDate(newMonth === toYearMonth(today) ? today : getMonthRange(newMonth).fromDate);
  }

  return (
    <MonthCalendar
      month={month}
      selectedDate={selectedDate}
      getDayDots={getDayDots}
      onChangeMonth={changeMonth}
      onSelectDate={onSelectDate}
    />
  );
}
