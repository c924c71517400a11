import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useShowToast } from '@/hooks/useShowToast';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { getReviewQueue } from '@/services/review';

import { ApproveAllDialog } from './ApproveAllDialog';
import { InvoiceCard } from './InvoiceCard';
import { PurchaseRequestCard } from './PurchaseRequestCard';
import { useTouchSuppression } from './useTouchSuppression';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const today = useToday();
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
      <FlatList
        data={[...queue.invoices, ...queue.purchaseRequests]}
        initialNumToRender={5}
        contentContainerClassName="grow gap-3 px-gutter pb-4"
        renderItem={({ item }) =>
          'priceCents' in item ? (
            <PurchaseRequestCard request={item} onApproved={handleApproved} />
          ) : (
            <InvoiceCard invoice={item} onApproved={handleApproved} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            title={t('review.empty.title')}
            message={t('review.empty.message')}
            action={{ label: t('chores.add'), onPress: () => navigation.navigate('AddChore', { startDate: today }) }}
          />
        }
      />
      {approvalCount > 0 && <Confetti key={approvalCount} />}
      {isSuppressed && <View collapsable={false} className="absolute inset-0" />}
    </Screen>
  );
}
