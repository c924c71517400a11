import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { parseLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';

const MAX_DOT_COUNT = 4;

export interface DayDots {
  colors: string[];
  /** What the dots mean, for screen readers. */
  label: string;
}

interface CalendarDayProps {
  date: LocalDate;
  isToday: boolean;
  isSelected: boolean;
  dots: DayDots | undefined;
  onPress: () => void;
}

export function CalendarDay({ date, isToday, isSelected, dots, onPress }: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const label = [formatDate(date, 'long'), isToday && t('time.today'), dots?.label].filter(Boolean).join(', ');

  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-touch items-center gap-0.5"
    >
      <View
        className={cx(
          'h-[34px] w-[34px] items-center justify-center rounded-full border-2',
          isSelected || isToday ? 'border-primary' : 'border-card',
          isSelected ? 'bg-primary' : 'bg-card',
        )}
      >
        <Text
          weight={isSelected || isToday ? 'bold' : 'medium'}
          tone={isSelected ? 'onPrimary' : 'neutral'}
          tabular
          maxFontSizeMultiplier={1.3}
        >
          {parseLocalDate(date).getDate()}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {dots?.colors.slice(0, MAX_DOT_COUNT).map((color, index) => (
          <View key={index} className="h-[5px] w-[5px] rounded-full" style={{ backgroundColor: color }} />
        ))}
      </View>
    </PressableScale>
  );
}
