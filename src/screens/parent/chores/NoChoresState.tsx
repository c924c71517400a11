import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import type { LocalDate } from '@/domain/types';
import { useChoreSuggestions } from '@/hooks/useChoreSuggestions';

import { ChoreRow } from './ChoreRow';

interface NoChoresStateProps {
  title: string;
  startDate: LocalDate;
}

export function NoChoresState({ title, startDate }: NoChoresStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suggestions = useChoreSuggestions();

  return (
    <View className="gap-2">
      <EmptyState
        compact
        title={title}
        message={t('chores.emptyMessage')}
        action={{ label: t('chores.add'), icon: 'add', onPress: () => navigation.navigate('AddChore', { startDate }) }}
      />
      {suggestions.length > 0 && (
        <Section title={t('choreEditor.ideas')}>
          <ListCard>
            {suggestions.map((suggestion) => (
              <ChoreRow
                key={suggestion.title}
                chore={suggestion}
                subtitle={t(`choreEditor.recurrences.${suggestion.recurrence}`)}
                onPress={() => navigation.navigate('AddChore', { startDate, suggestion })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </View>
  );
}
