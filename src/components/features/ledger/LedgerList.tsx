import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CardSection, CardSectionList } from '@/components/ui/CardSectionList';
import type { LedgerItem } from '@/domain/ledger';
import { useFormatters } from '@/hooks/useFormatters';
import { useLedgerPages } from '@/hooks/useLedgerPages';

import { LedgerRow } from './LedgerRow';

interface LedgerListProps {
  childId: string;
  header: ReactElement;
  emptyState: ReactElement;
}

/** A child's ledger by month, newest first. Older months load as the list scrolls. */
export function LedgerList({ childId, header, emptyState }: LedgerListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const { pages, loadOlderMonth } = useLedgerPages(childId);

  const sections = pages.map(({ month, items }): CardSection<LedgerItem> => ({
    key: month,
    title: formatMonth(month),
    data: items,
    action: {
      label: t('statement.link'),
      'aria-label': t('statement.linkLabel', { month: formatMonth(month) }),
      icon: 'pie-chart',
      onPress: () => navigation.navigate('Statement', { childId, month }),
    },
  }));

  return (
    <CardSectionList
      sections={sections}
      getItemKey={(item) => (item.kind === 'interest' ? item.month : item.entry.id)}
      renderRow={(item) => <LedgerRow childId={childId} item={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={loadOlderMonth}
    />
  );
}
