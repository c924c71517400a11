import { compareDates } from './dates';
import type { Occurrence } from './occurrences';
import type { LocalDate } from './types';

export const OFFER_PERIODS = ['today', 'overdue', 'upcoming'] as const;
export type OfferPeriod = (typeof OFFER_PERIODS)[number];

/** One chore's claimable days within one period. */
export interface ChoreOffer {
  period: OfferPeriod;
  /** The occurrence on the first of `dates`. */
  occurrence: Occurrence;
  /** Nearest to today first. */
  dates: [LocalDate, ...LocalDate[]];
}

function getOfferPeriod(date: LocalDate, today: LocalDate): OfferPeriod {
  if (date === today) {
    return 'today';
  }
  return date < today ? 'overdue' : 'upcoming';
}

/**
 * Merges each chore's days into at most one offer per period, so that a daily chore does not fill the list.
 * `occurrences` lists each chore's dates in ascending order. The offers are sorted by date.
 */
export function buildChoreOffers(occurrences: Occurrence[], today: LocalDate): ChoreOffer[] {
  const offersByKey = new Map<string, ChoreOffer>();
  for (const occurrence of occurrences) {
    const period = getOfferPeriod(occurrence.date, today);
    const key = `${period}/${occurrence.chore.id}`;
    const offer = offersByKey.get(key);
    if (!offer) {
      offersByKey.set(key, { period, occurrence, dates: [occurrence.date] });
    } else if (period === 'upcoming') {
      offer.dates.push(occurrence.date);
    } else {
      // Each later overdue date is nearer to today.
      offer.occurrence = occurrence;
      offer.dates.unshift(occurrence.date);
    }
  }
  return [...offersByKey.values()].sort((first, second) => compareDates(first.dates[0], second.dates[0]));
}
