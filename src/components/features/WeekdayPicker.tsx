import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundToggle } from '@/components/ui/RoundToggle';
import { listWeekdays } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { getFamily } from '@/services/family';

interface WeekdayPickerProps {
  /** Spoken by screen readers. */
  label: string;
  mode: 'radio' | 'checkbox';
  selectedWeekdays: number[];
  onSelect: (weekday: number) => void;
}

export function WeekdayPicker({ label, mode, selectedWeekdays, onSelect }: WeekdayPickerProps): ReactElement {
  const { formatWeekday } = useFormatters();
  const { weekStart } = useServiceQuery(getFamily);

  return (
    <View
      role={mode === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="flex-row justify-between gap-1"
    >
      {listWeekdays(weekStart).map((weekday) => (
        <RoundToggle
          key={weekday}
          role={mode}
          label={formatWeekday(weekday, 'narrowWeekday')}
          aria-label={formatWeekday(weekday)}
          selected={selectedWeekdays.includes(weekday)}
          onPress={() => onSelect(weekday)}
        />
      ))}
    </View>
  );
}
