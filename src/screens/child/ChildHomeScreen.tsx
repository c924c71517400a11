import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildAvatar } from '@/components/features/ChildAvatar';
import { SwitchProfileButton } from '@/components/features/SwitchProfileButton';
import { HomeHeader } from '@/components/layout/HomeHeader';
import { Screen } from '@/components/layout/Screen';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getSavingsOverview } from '@/services/savings';

import { type ChildTab, ChildTabBar } from './ChildTabBar';
import { ChoresTab } from './chores/ChoresTab';
import { GrowTab } from './grow/GrowTab';
import { MoneyTab } from './MoneyTab';
import { useEarningsSummary } from './useEarningsSummary';
import { MyWorkTab } from './work/MyWorkTab';

export function ChildHomeScreen({ route }: ScreenProps<'ChildHome'>): ReactElement {
  const { t } = useTranslation();
  const { childId } = route.params;
  const overview = useServiceQuery(getSavingsOverview, childId);
  const [tab, setTab] = useState<ChildTab>('chores');
  useEarningsSummary(childId);

  return (
    <Screen
      scrollable={false}
      header={
        <HomeHeader
          leading={<ChildAvatar child={overview.child} />}
          title={t('childHome.greeting', { name: overview.child.name })}
          action={<SwitchProfileButton />}
        />
      }
      tabBar={<ChildTabBar childId={childId} selectedTab={tab} onSelect={setTab} />}
    >
      {tab === 'chores' && <ChoresTab overview={overview} />}
      {tab === 'work' && <MyWorkTab overview={overview} onFindChore={() => setTab('chores')} />}
      {tab === 'money' && <MoneyTab overview={overview} />}
      {tab === 'grow' && <GrowTab overview={overview} />}
    </Screen>
  );
}
