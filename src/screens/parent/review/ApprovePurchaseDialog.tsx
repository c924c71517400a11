import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { approvePurchase } from '@/services/goals';
import type { PurchaseRequest } from '@/services/review';

interface ApprovePurchaseDialogProps {
  request: PurchaseRequest;
  onApproved: (message: string) => void;
  onCancel: () => void;
}

export function ApprovePurchaseDialog({ request, onApproved, onCancel }: ApprovePurchaseDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const textValues = { name: request.child.name, goal: request.name, amount: formatMoney(request.priceCents) };
  const approval = useSubmitMutation(approvePurchase, () => onApproved(t('review.purchased', textValues)));

  return (
    <ConfirmDialog
      icon="bag-handle"
      title={t('review.purchase.title', textValues)}
      message={t('review.purchase.message', textValues)}
      confirmLabel={t('review.purchase.confirm', textValues)}
      error={approval.errorMessage}
      onConfirm={() => approval.mutate(request.id)}
      onCancel={onCancel}
    />
  );
}
