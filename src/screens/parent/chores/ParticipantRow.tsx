import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildAvatar } from '@/components/features/ChildAvatar';
import { Button } from '@/components/ui/Button';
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
  const rowProps = {
    leading: <ChildAvatar child={child} size="small" />,
    title: child.name,
    subtitle: claim ? t(`chores.claimStates.${claim.state}`) : t('chores.notClaimed'),
  };

  if (claim?.state === 'approved') {
    const payment = formatMoney(claim.invoicedAmountCents ?? 0);
    return <ListRow {...rowProps} trailing={<Pill icon="checkmark-circle" label={payment} />} />;
  }

  const markDoneButton = (
    <Button
      size="compact"
      variant={claim ? 'success' : 'secondary'}
      label={t('chores.markDone.action')}
      aria-label={t('chores.markDone.label', { name: child.name })}
      className="grow"
      onPress={() => onAction({ type: 'markDone', child, claim })}
    />
  );

  if (!claim || !canTransitionClaim(claim.state, 'cancelled', 'parent')) {
    return <ListRow {...rowProps} trailing={markDoneButton} />;
  }

  return (
    <View>
      <ListRow {...rowProps} />
      <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">
        <Button
          size="compact"
          variant="secondary"
          label={t('chores.cancelClaim.action')}
          aria-label={t('chores.cancelClaim.label', { name: child.name })}
          className="grow"
          onPress={() => onAction({ type: 'cancelClaim', child, claim })}
        />
        {markDoneButton}
      </View>
    </View>
  );
}
