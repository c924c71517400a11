import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerList } from '@/components/features/ledger/LedgerList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getSavingsOverview } from '@/services/savings';

import { ChildOverview } from './ChildOverview';

export function ChildDetailScreen({ navigation, route }: ScreenProps<'ChildDetail'>): ReactElement {
  const { t } = useTranslation();
  const { childId } = route.params;
  const overview = useServiceQuery(getSavingsOverview, childId);
  const { avatar, name } = overview.child;

  return (
    <Screen header={<Header title={`${avatar} ${name}`} />} scrollable={false}>
      <LedgerList
        childId={childId}
        header={<ChildOverview overview={overview} />}
        emptyState={
          <EmptyState
            compact
            title={t('ledger.empty.title')}
            message={t('ledger.empty.message', { name })}
            action={{
              label: t('ledger.empty.action'),
              onPress: () => navigation.navigate('ManualTransaction', { childId, type: 'deposit' }),
            }}
          />
        }
      />
    </Screen>
  );
}
