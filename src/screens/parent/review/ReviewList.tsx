import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useListContentStyle } from '@/components/ui/ScrollInsetContext';
import { useToday } from '@/hooks/useToday';
import type { ReviewQueue } from '@/services/review';

import { InvoiceCard } from './InvoiceCard';
import { PurchaseRequestCard } from './PurchaseRequestCard';

const CARD_GAP = 12;

interface ReviewListProps {
  queue: ReviewQueue;
  onApproved: (message: string) => void;
}

export function ReviewList({ queue, onApproved }: ReviewListProps): ReactElement {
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
          <PurchaseRequestCard request={item} onApproved={onApproved} />
        ) : (
          <InvoiceCard invoice={item} onApproved={onApproved} />
        )
      }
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
