import { useTranslation } from 'react-i18next';

import { CHORE_SUGGESTIONS, type ChoreSuggestion } from '@/domain/choreSuggestions';
import { MAX_CLAIMS_PER_OCCURRENCE } from '@/domain/schemas/chore';
import { listChildren } from '@/services/children';
import { listChores } from '@/services/chores';

import { useServiceQuery } from './useServiceQuery';

/** Returns the translated suggestions, except those that the family already has as a repeating chore. */
export function useChoreSuggestions(): ChoreSuggestion[] {
  const { t } = useTranslation();
  const childCount = useServiceQuery(listChildren).length;
  const repeatingChores = useServiceQuery(listChores).filter((chore) => !chore.archived && chore.recurrence !== 'none');

  return CHORE_SUGGESTIONS.map((suggestion) => ({
    title: t(`suggestions.${suggestion.key}.title`),
    description: t(`suggestions.${suggestion.key}.description`),
    emoji: suggestion.emoji,
    rewardCents: suggestion.rewardCents,
    recurrence: suggestion.recurrence,
    maxClaims: 'isPerChild' in suggestion ? Math.min(Math.max(childCount, 1), MAX_CLAIMS_PER_OCCURRENCE) : 1,
  })).filter(({ title }) => repeatingChores.every((chore) => chore.title !== title));
}
