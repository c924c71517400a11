import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { isUnassigned } from '@/domain/assignment';
import { isChoreExpired } from '@/domain/choreExpiry';
import { parseAmountCents } from '@/domain/money';
import { requiresWeekdays } from '@/domain/recurrence';
import { normalizeRotation } from '@/domain/rotation';
import type { ChoreFormValues } from '@/domain/schemas/chore';
import { useChoreLabels } from '@/hooks/useChoreLabels';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import type { ChoreFormControl } from './types';

/** States the schedule, the assignment and the reward in one sentence. */
export function ChoreSummary({ control }: { control: ChoreFormControl }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeSchedule, formatChildNames } = useChoreLabels();
  const today = useToday();
  // Every field has a default value, so none is undefined.
  const chore = normalizeRotation(useWatch({ control }) as ChoreFormValues);
  const { assignmentMode, assignees, maxClaims } = chore;

  if (isUnassigned(chore) || (requiresWeekdays(chore.recurrence) && chore.weekdays.length === 0)) {
    return null;
  }
  if (isChoreExpired(chore, today)) {
    return <Notice tint="primary" icon="time" message={t('choreEditor.summary.expired')} />;
  }

  const rewardCents = parseAmountCents(chore.rewardCents);
  const isLimited = assignmentMode === 'specific' && maxClaims < assignees.length;
  return (
    <Notice
      message={t(`choreEditor.summary.${isLimited ? 'limited' : assignmentMode}`, {
        count: assignmentMode === 'all' || isLimited ? maxClaims : assignees.length,
        schedule: describeSchedule(chore),
        names: formatChildNames(assignees, isLimited ? 'or' : 'and'),
        reward: rewardCents ? formatMoney(rewardCents) : t('choreEditor.summary.unsetReward'),
      })}
    />
  );
}
