import { selectChildSummaries } from '@/db/children';
import { countActiveChores } from '@/db/chores';
import { selectFamily } from '@/db/family';
import { sumValues } from '@/domain/collections';
import { addLocalDays } from '@/domain/dates';
import { findClockWarningDate, isBackupDue } from '@/domain/notices';
import type { ChildSummary, Family, LocalDate } from '@/domain/types';

import { getToday, type ServiceContext } from './context';

export interface Dashboard {
  family: Family;
  children: ChildSummary[];
  totalBalanceCents: number;
  todayInterestCents: number;
  activeChoreCount: number;
  /** The date through which interest and allowance are paid, when the clock is well behind it. */
  clockWarningDate: LocalDate | null;
  isBackupDue: boolean;
}

export function getDashboard(context: ServiceContext): Dashboard {
  const { database } = context;
  const today = getToday(context);
  const family = selectFamily(database);
  const children = selectChildSummaries(database, addLocalDays(today, -1));

  return {
    family,
    children,
    totalBalanceCents: sumValues(children, (child) => child.balanceCents),
    todayInterestCents: sumValues(children, (child) => child.todayInterestCents),
    activeChoreCount: countActiveChores(database),
    clockWarningDate: findClockWarningDate(family, today),
    isBackupDue: isBackupDue(family, today),
  };
}
