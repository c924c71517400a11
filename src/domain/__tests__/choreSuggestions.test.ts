import suggestionTexts from '@/i18n/locales/en/suggestions.json';

import { CHORE_SUGGESTIONS } from '../choreSuggestions';
import { choreInputSchema } from '../schemas/chore';

const EDITOR_DEFAULTS = { assignmentMode: 'all', assignees: [], startDate: '2027-01-04', weekdays: [1], maxClaims: 1 };

describe('CHORE_SUGGESTIONS', () => {
  it.each(CHORE_SUGGESTIONS)('makes $key a valid chore without further input', ({ key, ...suggestion }) => {
    const input = { ...EDITOR_DEFAULTS, ...suggestion, ...suggestionTexts[key] };

    expect(choreInputSchema.safeParse(input).error).toBeUndefined();
  });

  it('uses each emoji once', () => {
    expect(new Set(CHORE_SUGGESTIONS.map(({ emoji }) => emoji)).size).toBe(CHORE_SUGGESTIONS.length);
  });
});
