import { CHORE_SUGGESTIONS } from '@/domain/choreSuggestions';

export const DEFAULT_CHORE_EMOJI = '⭐';

export const CHORE_EMOJIS = [DEFAULT_CHORE_EMOJI, ...CHORE_SUGGESTIONS.map(({ emoji }) => emoji), '🐈', '📚', '📬'];
