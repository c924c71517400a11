import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { ChoreSuggestion } from '@/domain/choreSuggestions';
import { useChoreSuggestions } from '@/hooks/useChoreSuggestions';

import type { ChoreFormControl } from './types';

interface SuggestionChipsProps {
  control: ChoreFormControl;
  onSelect: (suggestion: ChoreSuggestion) => void;
}

export function SuggestionChips({ control, onSelect }: SuggestionChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const suggestions = useChoreSuggestions();
  const title = useWatch({ control, name: 'title' });

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={t('choreEditor.ideas')} className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.title}
            emoji={suggestion.emoji}
            label={suggestion.title}
            selected={suggestion.title === title}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
