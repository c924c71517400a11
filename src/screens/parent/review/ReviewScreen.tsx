import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useShowToast } from '@/hooks/useShowToast';
import { getReviewQueue, type PurchaseRequest } from '@/services/review';

import { ApproveAllDialog } from './ApproveAllDialog';
import { ApprovePurchaseDialog } from './ApprovePurchaseDialog';
import { ReviewList } from './ReviewList';
import { useTouchSuppression } from './useTouchSuppression';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const queue = useServiceQuery(getReviewQueue);
  const { isSuppressed, suppressTouches } = useTouchSuppression();
  const [pendingApproval, setPendingApproval] = useState<PurchaseRequest | 'allInvoices' | null>(null);
  const [approvalCount, setApprovalCount] = useState(0);

  // The second tap of a double tap on the previous screen or sheet could land on Approve.
  useFocusEffect(suppressTouches);

  function handleApproved(message: string): void {
    // The next card moves under the finger, where the second tap of a double tap would approve it too.
    suppressTouches();
    setPendingApproval(null);
    setApprovalCount((count) => count + 1);
    showToast(message);
  }

  function renderDialog(): ReactElement | null {
    const dialogProps = { onApproved: handleApproved, onCancel: (): void => setPendingApproval(null) };
    if (pendingApproval === 'allInvoices') {
      return <ApproveAllDialog queue={queue} {...dialogProps} />;
    }
    return pendingApproval && <ApprovePurchaseDialog request={pendingApproval} {...dialogProps} />;
  }

  return (
    <Screen
      scrollable={false}
      header={<Header title={t('review.title')} />}
      footer={
        queue.invoices.length > 1 && (
          <Button
            label={t('review.approveAll.action', { amount: formatMoney(queue.invoiceTotalCents) })}
            onPress={() => setPendingApproval('allInvoices')}
          />
        )
      }
      dialog={renderDialog()}
    >
      <ReviewList queue={queue} onApprovePurchase={setPendingApproval} onApproved={handleApproved} />
      {approvalCount > 0 && <Confetti key={approvalCount} />}
      {isSuppressed && <View collapsable={false} className="absolute inset-0" />}
    </Screen>
  );
}
