import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildAvatar } from '@/components/features/ChildAvatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { canTransitionClaim } from '@/domain/claims';
import type { OccurrenceClaim } from '@/domain/occurrences';
import type { Child } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';

import type { ClaimAction } from './ClaimActionDialog';

interface ParticipantRowProps {
  child: Child;
  claim: OccurrenceClaim | undefined;
  onAction: (action: ClaimAction) => void;
}

/** A child who has claimed the occurrence or still can. */
export function ParticipantRow({ child, claim, onAction }: ParticipantRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  const actions = (
    <>
      {claim && canTransitionClaim(claim.state, 'cancelled', 'parent') && (
        <IconButton
          icon="person-remove-outline"
          variant="field"
          label={t('chores.cancelClaim.label', { name: child.name })}
          onPress={() => onAction({ type: 'cancelClaim', child, claim })}
        />
      )}
      <Button
        size="compact"
        variant={claim ? 'success' : 'secondary'}
        label={t('chores.markDone.action')}
        aria-label={t('chores.markDone.label', { name: child.name })}
        onPress={() => onAction({ type: 'markDone', child, claim })}
      />
    </>
  );

  return (
    <ListRow
      leading={<ChildAvatar child={child} size="small" />}
      title={child.name}
      subtitle={claim ? t(`chores.claimStates.${claim.state}`) : t('chores.notClaimed')}
      trailing={
        claim?.state === 'approved' ? (
          <Pill icon="checkmark-circle" label={formatMoney(claim.invoicedAmountCents ?? 0)} />
        ) : (
          actions
        )
      }
    />
  );
}
