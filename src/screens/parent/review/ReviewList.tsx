import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useListContentStyle } from '@/components/ui/ScrollInsetContext';
import { useToday } from '@/hooks/useToday';
import type { PurchaseRequest, ReviewQueue } from '@/services/review';

import { InvoiceCard } from './InvoiceCard';
import { PurchaseRequestCard } from './PurchaseRequestCard';
import { RejectedClaimsSection } from './RejectedClaimsSection';

const CARD_GAP = 12;

interface ReviewListProps {
  queue: ReviewQueue;
  onApproved: (message: string) => void;
  onApprovePurchase: (request: PurchaseRequest) => void;
}

export function ReviewList({ queue, onApproved, onApprovePurchase }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const contentStyle = useListContentStyle();

  return (
    <FlatList
      data={[...queue.invoices, ...queue.purchaseRequests]}
      initialNumToRender={5}
      contentContainerStyle={{ ...contentStyle, gap: CARD_GAP }}
      renderItem={({ item }) =>
        'priceCents' in item ? (
          <PurchaseRequestCard request={item} onApprove={() => onApprovePurchase(item)} />
        ) : (
          <InvoiceCard invoice={item} onApproved={onApproved} />
        )
      }
      ListFooterComponent={<RejectedClaimsSection />}
      ListEmptyComponent={
        <EmptyState
          title={t('review.empty.title')}
          message={t('review.empty.message')}
          action={{
            label: t('chores.add'),
            icon: 'add',
            onPress: () => navigation.navigate('AddChore', { startDate: today }),
          }}
        />
      }
    />
  );
}
