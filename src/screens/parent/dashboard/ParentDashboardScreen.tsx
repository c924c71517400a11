import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SavingsCard } from '@/components/features/SavingsCard';
import { SwitchProfileButton } from '@/components/features/SwitchProfileButton';
import { HomeHeader } from '@/components/layout/HomeHeader';
import { Screen } from '@/components/layout/Screen';
import { ActionTile } from '@/components/ui/ActionTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getDashboard } from '@/services/dashboard';

import { ChildSummaryRow } from './ChildSummaryRow';
import { DashboardNotices } from './DashboardNotices';
import { DashboardReminders } from './DashboardReminders';
import { ReviewCard } from './ReviewCard';

export function ParentDashboardScreen({ navigation }: ScreenProps<'ParentDashboard'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const dashboard = useServiceQuery(getDashboard);
  const { children, todayInterestCents } = dashboard;
  const openAddChild = (): void => navigation.navigate('AddChild');

  return (
    <Screen header={<HomeHeader title={dashboard.family.name} action={<SwitchProfileButton />} />}>
      {children.length > 0 && (
        <SavingsCard label={t('dashboard.totalSaved')} balanceCents={dashboard.totalBalanceCents}>
          <Pill
            icon="leaf"
            tint={todayInterestCents > 0 ? 'success' : 'neutral'}
            label={t('dashboard.interestToday', { amount: formatMoney(todayInterestCents) })}
          />
        </SavingsCard>
      )}
      <DashboardNotices dashboard={dashboard} />
      <ReviewCard />
      <View className="flex-row flex-wrap gap-2.5">
        <ActionTile
          icon="calendar"
          tint="primary"
          label={t('chores.title')}
          onPress={() => navigation.navigate('ChoreCalendar')}
        />
        <ActionTile icon="person-add" tint="success" label={t('childEditor.addTitle')} onPress={openAddChild} />
        <ActionTile
          icon="settings"
          tint="info"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {children.length === 0 ? (
        <EmptyState
          compact
          title={t('dashboard.empty.title')}
          message={t('dashboard.empty.message')}
          action={{ label: t('profiles.addFirstChild'), onPress: openAddChild }}
        />
      ) : (
        <>
          <Section title={t('dashboard.children')}>
            <ListCard>
              {children.map((child) => (
                <ChildSummaryRow key={child.id} child={child} />
              ))}
            </ListCard>
          </Section>
          <DashboardReminders dashboard={dashboard} />
        </>
      )}
    </Screen>
  );
}
