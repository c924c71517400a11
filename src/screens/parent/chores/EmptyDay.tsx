import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Mascot } from '@/components/ui/Mascot';
import type { LocalDate } from '@/domain/types';

import { StarterSuggestions } from './StarterSuggestions';

/** One row high, because a small phone has no more room below the calendar. */
export function EmptyDay({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="gap-3">
      <Card padded={false} tint="primary">
        <ListRow
          aria-label={`${t('chores.add')}, ${t('chores.emptyDay')}`}
          leading={<Mascot size={44} />}
          title={t('chores.add')}
          subtitle={t('chores.emptyDay')}
          chevron
          onPress={() => navigation.navigate('AddChore', { startDate: date })}
        />
      </Card>
      <StarterSuggestions startDate={date} />
    </View>
  );
}
