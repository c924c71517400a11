import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CardSection, CardSectionList } from '@/components/ui/CardSectionList';
import { buildChoreOffers, type ChoreOffer, OFFER_PERIODS, type OfferPeriod } from '@/domain/choreOffers';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useToday } from '@/hooks/useToday';
import { listClaimableOccurrences } from '@/services/occurrences';
import type { SavingsOverview } from '@/services/savings';

import { LargeSavingsCard } from '../LargeSavingsCard';
import { TabEmptyState } from '../TabEmptyState';
import { OfferRow } from './OfferRow';

const COLLAPSED_ROW_COUNT = 3;

export function ChoresTab({ overview }: { overview: SavingsOverview }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const childId = overview.child.id;
  const offers = buildChoreOffers(useServiceQuery(listClaimableOccurrences, childId), today);
  const [expandedPeriods, setExpandedPeriods] = useState<OfferPeriod[]>(['today']);

  const sections = OFFER_PERIODS.map((period): CardSection<ChoreOffer> => {
    const periodOffers = offers.filter((offer) => offer.period === period);
    const section = { key: period, title: t(`work.periods.${period}`), data: periodOffers };
    if (expandedPeriods.includes(period) || periodOffers.length <= COLLAPSED_ROW_COUNT) {
      return section;
    }

    const label = t('work.showAll', { count: periodOffers.length });
    return {
      ...section,
      data: periodOffers.slice(0, COLLAPSED_ROW_COUNT),
      action: {
        label,
        'aria-label': `${label}, ${section.title}`,
        icon: 'chevron-down',
        onPress: () => setExpandedPeriods([...expandedPeriods, period]),
      },
    };
  });

  return (
    <CardSectionList
      ListHeaderComponent={<LargeSavingsCard overview={overview} />}
      sections={sections.filter((section) => section.data.length > 0)}
      getItemKey={(offer) => offer.occurrence.chore.id}
      renderRow={(offer) => <OfferRow childId={childId} offer={offer} />}
      ListEmptyComponent={<TabEmptyState title={t('work.noChores.title')} message={t('work.noChores.message')} />}
    />
  );
}
