import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundToggle } from '@/components/ui/RoundToggle';
import { MAX_ALLOWANCE_MONTH_DAY } from '@/domain/schemas/child';

const MONTH_DAYS = Array.from({ length: MAX_ALLOWANCE_MONTH_DAY }, (_, index) => index + 1);

interface MonthDayPickerProps {
  /** Spoken by screen readers. */
  label: string;
  selectedDay: number;
  onSelect: (day: number) => void;
}

export function MonthDayPicker({ label, selectedDay, onSelect }: MonthDayPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
      {MONTH_DAYS.map((day) => (
        <View key={day} className="w-[14.28%] flex-row justify-center p-0.5">
          <RoundToggle role="radio" label={String(day)} selected={day === selectedDay} onPress={() => onSelect(day)} />
        </View>
      ))}
    </View>
  );
}
