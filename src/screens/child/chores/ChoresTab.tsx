import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSectionList } from '@/components/ui/CardSectionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { buildChoreOffers, OFFER_PERIODS } from '@/domain/choreOffers';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useToday } from '@/hooks/useToday';
import { listClaimableOccurrences } from '@/services/occurrences';
import type { SavingsOverview } from '@/services/savings';

import { LargeSavingsCard } from '../LargeSavingsCard';
import { OfferRow } from './OfferRow';

export function ChoresTab({ overview }: { overview: SavingsOverview }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const childId = overview.child.id;
  const offers = buildChoreOffers(useServiceQuery(listClaimableOccurrences, childId), today);

  const sections = OFFER_PERIODS.map((period) => ({
    key: period,
    title: t(`work.periods.${period}`),
    data: offers.filter((offer) => offer.period === period),
  }));

  return (
    <CardSectionList
      ListHeaderComponent={<LargeSavingsCard overview={overview} />}
      sections={sections.filter((section) => section.data.length > 0)}
      getItemKey={(offer) => offer.occurrence.chore.id}
      renderRow={(offer) => <OfferRow childId={childId} offer={offer} />}
      ListEmptyComponent={<EmptyState title={t('work.noChores.title')} message={t('work.noChores.message')} />}
    />
  );
}
