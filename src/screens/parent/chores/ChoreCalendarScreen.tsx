import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnassignedChoresNotice } from '@/components/features/UnassignedChoresNotice';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { CardSectionList } from '@/components/ui/CardSectionList';
import type { LocalDate } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { listDayOccurrences } from '@/services/occurrences';

import { AddChoreButton } from './AddChoreButton';
import { ChoreCalendar } from './ChoreCalendar';
import { EmptyDay } from './EmptyDay';
import { OccurrenceRow } from './OccurrenceRow';

export function ChoreCalendarScreen({ navigation }: ScreenProps<'ChoreCalendar'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  // Until the parent picks a date, the selection follows today across midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const date = pickedDate ?? today;
  const occurrences = useServiceQuery(listDayOccurrences, date);
  const title =
    date === today ? t('chores.todayTitle', { date: formatDate(date, 'monthDay') }) : formatDate(date, 'long');

  return (
    <Screen
      scrollable={false}
      header={<Header title={t('chores.title')} action={<AddChoreButton startDate={date} />} />}
    >
      <CardSectionList
        ListHeaderComponent={
          <View className="gap-3">
            <UnassignedChoresNotice />
            <ChoreCalendar selectedDate={date} onSelectDate={setPickedDate} />
          </View>
        }
        sections={[
          {
            key: 'day',
            title,
            data: occurrences,
            action: { label: t('chores.all.title'), icon: 'list', onPress: () => navigation.navigate('ChoreList') },
          },
        ]}
        getItemKey={(occurrence) => occurrence.chore.id}
        renderRow={(occurrence) => <OccurrenceRow occurrence={occurrence} />}
        ListFooterComponent={occurrences.length === 0 ? <EmptyDay date={date} /> : null}
      />
    </Screen>
  );
}
