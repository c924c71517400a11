import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import type { LocalDate } from '@/domain/types';
import { useChoreSuggestions } from '@/hooks/useChoreSuggestions';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listChores } from '@/services/chores';

import { ChoreRow } from './ChoreRow';

/** Lists the suggestions until the family has an active chore. After that, only the editor offers them. */
export function StarterSuggestions({ startDate }: { startDate: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suggestions = useChoreSuggestions();
  const hasActiveChore = useServiceQuery(listChores).some((chore) => !chore.archived);

  if (hasActiveChore) {
    return null;
  }
  return (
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
  );
}
