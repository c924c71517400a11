import type { Occurrence } from './occurrences';
import type { LocalDate } from './types';

/** What a calendar day's dots show. */
export interface DayMarker {
  choreCount: number;
  /** The children who have claimed or are assigned a chore. */
  childIds: string[];
  /** Whether an unclaimed chore is assigned to no particular child. */
  hasSharedChore: boolean;
}

/** Dates without a chore have no entry. */
export type DayMarkers = Partial<Record<LocalDate, DayMarker>>;

function listInvolvedChildIds({ claims, assignees }: Occurrence): string[] {
  if (claims.length > 0) {
    return claims.map((claim) => claim.childId);
  }
  return assignees === 'all' ? [] : assignees;
}

export function buildDayMarkers(occurrences: Occurrence[]): DayMarkers {
  const markers: DayMarkers = {};
  for (const occurrence of occurrences) {
    if (occurrence.status === 'skipped' && occurrence.claims.length === 0) {
      continue;
    }
    const marker = markers[occurrence.date] ?? { choreCount: 0, childIds: [], hasSharedChore: false };
    markers[occurrence.date] = marker;
    const childIds = listInvolvedChildIds(occurrence);
    marker.choreCount += 1;
    marker.hasSharedChore ||= childIds.length === 0;
    for (const childId of childIds) {
      if (!marker.childIds.includes(childId)) {
        marker.childIds.push(childId);
      }
    }
  }
  return markers;
}
