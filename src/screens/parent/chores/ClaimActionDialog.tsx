import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Occurrence, OccurrenceClaim } from '@/domain/occurrences';
import type { Child } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { cancelClaim, markOccurrenceDone } from '@/services/claims';
import type { ServiceContext } from '@/services/context';

export type ClaimAction =
  | { type: 'markDone'; child: Child; claim: OccurrenceClaim | undefined }
  | { type: 'cancelClaim'; child: Child; claim: OccurrenceClaim };

interface ClaimActionDialogProps {
  occurrence: Occurrence;
  action: ClaimAction;
  onPaid: () => void;
  onClose: () => void;
}

export function ClaimActionDialog({ occurrence, action, onPaid, onClose }: ClaimActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const { formatMoney } = useFormatters();
  const { chore, date } = occurrence;
  const isCancellation = action.type === 'cancelClaim';
  const textValues = {
    name: action.child.name,
    title: chore.title,
    amount: formatMoney(action.claim?.invoicedAmountCents ?? chore.rewardCents),
  };

  function runAction(context: ServiceContext): void {
    if (isCancellation) {
      cancelClaim(context, action.claim.id, 'parent');
    } else {
      markOccurrenceDone(context, action.child.id, { choreId: chore.id, occurrenceDate: date });
    }
  }

  const submission = useSubmitMutation(runAction, () => {
    haptics.playPattern('success');
    onClose();
    if (!isCancellation) {
      onPaid();
    }
  });

  return (
    <ConfirmDialog
      icon={isCancellation ? 'person-remove' : 'checkmark-done'}
      title={t(`chores.${action.type}.title`, textValues)}
      message={t(`chores.${action.type}.message`, textValues)}
      confirmLabel={t(`chores.${action.type}.confirm`, textValues)}
      cancelLabel={t(`chores.${action.type}.cancel`)}
      destructive={isCancellation}
      error={submission.errorMessage}
      onConfirm={() => submission.mutate()}
      onCancel={onClose}
    />
  );
}
