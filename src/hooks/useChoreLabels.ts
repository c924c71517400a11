import { useTranslation } from 'react-i18next';

import { isUnassigned } from '@/domain/assignment';
import { listWeekdays, parseLocalDate } from '@/domain/dates';
import type { Chore, ChoreSchedule } from '@/domain/types';
import { formatList } from '@/i18n/formatList';
import { listChildren } from '@/services/children';
import { getFamily } from '@/services/family';

import { useFormatters } from './useFormatters';
import { useServiceQuery } from './useServiceQuery';

const SHORTEST_MONTH_DAYS = 28;
const MAX_LISTED_NAMES = 3;

interface ChoreLabels {
  /** `Mia or Leo`, or `Mia, Leo and 6 others` */
  formatChildNames: (childIds: string[], conjunction: 'and' | 'or') => string;
  /** `Every Tue, Thu and Sat` */
  describeSchedule: (schedule: ChoreSchedule) => string;
  /** `Any child`, `Mia or Leo`, `Mia and Leo` or `Mia and Leo take turns` */
  describeAssignment: (assignment: Pick<Chore, 'assignmentMode' | 'assignees' | 'maxClaims'>) => string;
}

export function useChoreLabels(): ChoreLabels {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const { weekStart } = useServiceQuery(getFamily);
  const children = useServiceQuery(listChildren);

  function formatChildNames(childIds: string[], conjunction: 'and' | 'or'): string {
    const names = childIds.flatMap((childId) => children.find((child) => child.id === childId)?.name ?? []);
    if (names.length <= MAX_LISTED_NAMES) {
      return formatList(names, conjunction, t);
    }
    const listedNames = names.slice(0, MAX_LISTED_NAMES - 1);
    const remainder = t('chores.otherChildren', { count: names.length - listedNames.length });
    return formatList([...listedNames, remainder], conjunction, t);
  }

  function describeSchedule({ recurrence, startDate, weekdays }: ChoreSchedule): string {
    switch (recurrence) {
      case 'none':
        return t('chores.schedule.none', { date: formatDate(startDate, 'short') });
      case 'daily':
        return t('chores.schedule.daily');
      case 'weekly':
      case 'biweekly': {
        const weekdayNames = listWeekdays(weekStart)
          .filter((weekday) => weekdays.includes(weekday))
          .map((weekday) => formatWeekday(weekday, weekdays.length === 1 ? 'weekday' : 'shortWeekday'));
        return t(`chores.schedule.${recurrence}`, { weekdays: formatList(weekdayNames, 'and', t) });
      }
      case 'monthly': {
        const day = parseLocalDate(startDate).getDate();
        return t(day > SHORTEST_MONTH_DAYS ? 'chores.schedule.monthEnd' : 'chores.schedule.monthly', { day });
      }
    }
  }

  return {
    formatChildNames,
    describeSchedule,
    describeAssignment: (assignment) => {
      const { assignmentMode, assignees, maxClaims } = assignment;
      if (assignmentMode === 'all') {
        return t('chores.anyChild');
      }
      if (isUnassigned(assignment)) {
        return t('chores.unassigned.label');
      }
      if (assignmentMode === 'rotation' && assignees.length > 1) {
        return t('chores.takingTurns', { names: formatChildNames(assignees, 'and') });
      }
      return formatChildNames(assignees, maxClaims < assignees.length ? 'or' : 'and');
    },
  };
}
