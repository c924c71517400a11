import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnassigned } from '@/domain/assignment';
import { countRemainingClaims, type Occurrence } from '@/domain/occurrences';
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
    return eligibleIds.length === 0 ? '' : joinDetails(formatChildNames(eligibleIds, 'or'), t('chores.notClaimed'));
  }

  const claimLines = claims.map((claim) =>
    joinDetails(formatChildNames([claim.childId], 'and'), t(`chores.claimStates.${claim.state}`)),
  );
  const scheduledStatus = isUnassigned(chore) ? 'unassigned' : 'active';

  return (
    <ChoreRow
      chore={chore}
      subtitle={[...claimLines, describeAvailability()].filter(Boolean).join('\n')}
      status={status === 'scheduled' ? scheduledStatus : 'inactive'}
      onPress={() => navigation.navigate('Occurrence', { choreId: chore.id, occurrenceDate: date })}
    />
  );
}
