import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnassigned } from '@/domain/assignment';
import { groupByKey } from '@/domain/collections';
import { countRemainingClaims, getOccurrenceRewardCents, type Occurrence } from '@/domain/occurrences';
import { useChoreLabels } from '@/hooks/useChoreLabels';
import { joinDetails } from '@/i18n/formatList';

import { ChoreRow } from './ChoreRow';

export function OccurrenceRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatChildNames } = useChoreLabels();
  const { chore, date, status, assignees, claims } = occurrence;

  function describeAvailability(): string {
    const count = countRemainingClaims(occurrence);
    if (status === 'skipped') {
      return t('chores.skipped');
    }
    if (status === 'removed' || count === 0) {
      return '';
    }
    if (assignees === 'all') {
      return joinDetails(t('chores.anyChild'), chore.maxClaims > 1 && t('chores.spotsLeft', { count }));
    }
    if (assignees.length === 0) {
      return t('chores.unassigned.label');
    }
    const eligibleIds = assignees.filter((childId) => claims.every((claim) => claim.childId !== childId));
    const names = formatChildNames(eligibleIds, count < eligibleIds.length ? 'or' : 'and');
    return eligibleIds.length === 0 ? '' : joinDetails(names, t('chores.notClaimed'));
  }

  const claimLines = [...groupByKey(claims, (claim) => claim.state)].map(([state, stateClaims]) => {
    const childIds = [...new Set(stateClaims.map((claim) => claim.childId))];
    return joinDetails(formatChildNames(childIds, 'and'), t(`chores.claimStates.${state}`));
  });
  const scheduledStatus = isUnassigned(chore) ? 'unassigned' : 'active';

  return (
    <ChoreRow
      chore={{ ...chore, rewardCents: getOccurrenceRewardCents(occurrence) }}
      subtitle={[...claimLines, describeAvailability()].filter(Boolean).join('\n')}
      status={status === 'scheduled' ? scheduledStatus : 'inactive'}
      onPress={() => navigation.navigate('Occurrence', { choreId: chore.id, occurrenceDate: date })}
    />
  );
}
