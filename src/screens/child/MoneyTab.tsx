import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerList } from '@/components/features/ledger/LedgerList';
import { EmptyState } from '@/components/ui/EmptyState';
import type { SavingsOverview } from '@/services/savings';

import { CompactSavingsCard } from './CompactSavingsCard';
import { GoalsSection } from './goals/GoalsSection';

export function MoneyTab({ overview }: { overview: SavingsOverview }): ReactElement {
  const { t } = useTranslation();
  const childId = overview.child.id;

  return (
    <LedgerList
      childId={childId}
      header={
        <>
          <CompactSavingsCard overview={overview} />
          <GoalsSection childId={childId} />
        </>
      }
      emptyState={
        <EmptyState compact title={t('childHome.emptyLedger.title')} message={t('childHome.emptyLedger.message')} />
      }
    />
  );
}
