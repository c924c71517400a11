import { useTranslation } from 'react-i18next';

import { CHORE_SUGGESTIONS, type ChoreSuggestion } from '@/domain/choreSuggestions';
import { listChores } from '@/services/chores';

import { useServiceQuery } from './useServiceQuery';

/** Returns the translated suggestions, except those that the family already has as a repeating chore. */
export function useChoreSuggestions(): ChoreSuggestion[] {
  const { t } = useTranslation();
  const repeatingChores = useServiceQuery(listChores).filter((chore) => !chore.archived && chore.recurrence !== 'none');

  return CHORE_SUGGESTIONS.map(({ key, ...suggestion }) => ({
    ...suggestion,
    title: t(`suggestions.${key}.title`),
    description: t(`suggestions.${key}.description`),
  })).filter(({ title }) => repeatingChores.every((chore) => chore.title !== title));
}
