import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSectionList } from '@/components/ui/CardSectionList';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listChildClaims } from '@/services/claims';
import type { SavingsOverview } from '@/services/savings';

import { CompactSavingsCard } from '../CompactSavingsCard';
import { TabEmptyState } from '../TabEmptyState';
import { ClaimRow } from './ClaimRow';

const SECTION_STATES = ['rejected', 'claimed', 'invoiced', 'approved'] as const;

interface MyWorkTabProps {
  overview: SavingsOverview;
  onFindChore: () => void;
}

export function MyWorkTab({ overview, onFindChore }: MyWorkTabProps): ReactElement {
  const { t } = useTranslation();
  const claims = useServiceQuery(listChildClaims, overview.child.id);

  const sections = SECTION_STATES.map((state) => ({
    key: state,
    title: t(`work.sections.${state}`),
    data: claims.filter((claim) => claim.state === state),
  }));

  return (
    <CardSectionList
      ListHeaderComponent={<CompactSavingsCard overview={overview} />}
      sections={sections.filter((section) => section.data.length > 0)}
      getItemKey={(claim) => claim.id}
      renderRow={(claim) => <ClaimRow claim={claim} />}
      ListEmptyComponent={
        <TabEmptyState
          title={t('work.empty.title')}
          message={t('work.empty.message')}
          action={{ label: t('work.empty.action'), icon: 'sparkles', onPress: onFindChore }}
        />
      }
    />
  );
}
