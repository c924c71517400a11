import { selectChore, selectChoresInRange } from '@/db/chores';
import { selectActiveClaims } from '@/db/claims';
import { selectSkippedOccurrences } from '@/db/skippedOccurrences';
import { findClaimRefusal, getClaimWindow } from '@/domain/claims';
import { getMonthRange } from '@/domain/dates';
import { buildDayMarkers, type DayMarkers } from '@/domain/dayMarkers';
import { listOccurrences, type Occurrence } from '@/domain/occurrences';
import type { Chore, DateRange, LocalDate, OccurrenceKey, YearMonth } from '@/domain/types';

import { getToday, type ServiceContext } from './context';

function loadOccurrences(
  { database }: ServiceContext,
  range: DateRange,
  chores: Chore[] = selectChoresInRange(database, range),
): Occurrence[] {
  const activeClaims = selectActiveClaims(database, range);
  const skippedOccurrences = selectSkippedOccurrences(database, range);
  return listOccurrences({ chores, activeClaims, skippedOccurrences }, range);
}

/** A date that is not on the chore's schedule gives an occurrence with the status `removed`. */
export function getOccurrence(context: ServiceContext, { choreId, occurrenceDate }: OccurrenceKey): Occurrence {
  const chore = selectChore(context.database, choreId);
  const occurrences = loadOccurrences(context, { fromDate: occurrenceDate, toDate: occurrenceDate }, [chore]);
  const occurrence = occurrences.find(({ date }) => date === occurrenceDate);
  return occurrence ?? { chore, date: occurrenceDate, status: 'removed', assignees: [], claims: [] };
}

export function listDayOccurrences(context: ServiceContext, date: LocalDate): Occurrence[] {
  return loadOccurrences(context, { fromDate: date, toDate: date });
}

export function getCalendarMarkers(context: ServiceContext, month: YearMonth): DayMarkers {
  return buildDayMarkers(loadOccurrences(context, getMonthRange(month)));
}

/** Returns what the child can claim now, grouped by chore, with each chore's dates ascending. */
export function listClaimableOccurrences(context: ServiceContext, childId: string): Occurrence[] {
  const claimWindow = getClaimWindow(getToday(context));
  return loadOccurrences(context, claimWindow).filter(
    (occurrence) => findClaimRefusal(occurrence, childId, claimWindow) === null,
  );
}
