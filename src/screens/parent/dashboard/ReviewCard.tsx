import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { joinDetails } from '@/i18n/formatList';
import { getReviewQueue } from '@/services/review';

export function ReviewCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { itemCount, invoiceTotalCents, purchaseRequests } = useServiceQuery(getReviewQueue);
  const isEmpty = itemCount === 0;
  const subtitle = joinDetails(
    isEmpty && t('review.empty.title'),
    invoiceTotalCents > 0 && t('dashboard.amountWaiting', { amount: formatMoney(invoiceTotalCents) }),
    purchaseRequests.length > 0 && t('dashboard.requestCount', { count: purchaseRequests.length }),
  );

  return (
    <Card padded={false} tint={isEmpty ? undefined : 'primary'}>
      <ListRow
        aria-label={[t('review.title'), t('profiles.reviewCount', { count: itemCount }), subtitle].join(', ')}
        leading={
          isEmpty ? <IconTile icon="checkmark-done" tint="success" /> : <CountBadge variant="tile" count={itemCount} />
        }
        title={t('review.title')}
        subtitle={subtitle}
        chevron
        onPress={() => navigation.navigate('Review')}
      />
    </Card>
  );
}
