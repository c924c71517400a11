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
import { getReviewQueue } from '@/services/review';

import { ApproveAllDialog } from './ApproveAllDialog';
import { ReviewList } from './ReviewList';
import { useTouchSuppression } from './useTouchSuppression';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const queue = useServiceQuery(getReviewQueue);
  const { isSuppressed, suppressTouches } = useTouchSuppression();
  const [isConfirmingAll, setIsConfirmingAll] = useState(false);
  const [approvalCount, setApprovalCount] = useState(0);

  function handleApproved(message: string): void {
    // The next card moves under the finger, where the second tap of a double tap would approve it too.
    suppressTouches();
    setIsConfirmingAll(false);
    setApprovalCount((count) => count + 1);
    showToast(message);
  }

  return (
    <Screen
      scrollable={false}
      header={<Header title={t('review.title')} />}
      footer={
        queue.invoices.length > 1 && (
          <Button
            label={t('review.approveAll.action', { amount: formatMoney(queue.invoiceTotalCents) })}
            onPress={() => setIsConfirmingAll(true)}
          />
        )
      }
      dialog={
        isConfirmingAll && (
          <ApproveAllDialog queue={queue} onApproved={handleApproved} onCancel={() => setIsConfirmingAll(false)} />
        )
      }
    >
      <ReviewList queue={queue} onApproved={handleApproved} />
      {approvalCount > 0 && <Confetti key={approvalCount} />}
      {isSuppressed && <View collapsable={false} className="absolute inset-0" />}
    </Screen>
  );
}
