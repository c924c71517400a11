import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { CardSectionList } from '@/components/ui/CardSectionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { isUnassigned } from '@/domain/assignment';
import { isChoreExpired } from '@/domain/choreExpiry';
import type { Chore, LocalDate } from '@/domain/types';
import { useChoreLabels } from '@/hooks/useChoreLabels';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { listChores } from '@/services/chores';

import { AddChoreButton } from './AddChoreButton';
import { ArchivedChoreRow } from './ArchivedChoreRow';
import { ChoreRow } from './ChoreRow';
import { StarterSuggestions } from './StarterSuggestions';

const SECTION_KEYS = ['unassigned', 'repeating', 'oneTime', 'archived', 'expired'] as const;

function getSectionKey(chore: Chore, today: LocalDate): (typeof SECTION_KEYS)[number] {
  if (chore.archived) {
    return 'archived';
  }
  if (isChoreExpired(chore, today)) {
    return 'expired';
  }
  if (isUnassigned(chore)) {
    return 'unassigned';
  }
  return chore.recurrence === 'none' ? 'oneTime' : 'repeating';
}

export function ChoreListScreen({ navigation }: ScreenProps<'ChoreList'>): ReactElement {
  const { t } = useTranslation();
  const { describeSchedule, describeAssignment } = useChoreLabels();
  const today = useToday();
  const newestFirstChores = [...useServiceQuery(listChores)].reverse();

  const sections = SECTION_KEYS.map((key) => ({
    key,
    title: t(`chores.all.${key}`),
    data: newestFirstChores.filter((chore) => getSectionKey(chore, today) === key),
  }));

  function renderChore(chore: Chore): ReactElement {
    if (chore.archived) {
      return <ArchivedChoreRow chore={chore} subtitle={describeSchedule(chore)} />;
    }
    const openStatus = isUnassigned(chore) ? 'unassigned' : 'active';
    return (
      <ChoreRow
        chore={chore}
        subtitle={`${describeSchedule(chore)}\n${describeAssignment(chore)}`}
        status={isChoreExpired(chore, today) ? 'inactive' : openStatus}
        onPress={() => navigation.navigate('EditChore', { choreId: chore.id })}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={<Header title={t('chores.all.title')} action={<AddChoreButton startDate={today} />} />}
    >
      <CardSectionList
        sections={sections.filter((section) => section.data.length > 0)}
        getItemKey={(chore) => chore.id}
        renderRow={renderChore}
        ListEmptyComponent={
          <EmptyState
            compact
            title={t('chores.all.empty')}
            message={t('chores.emptyMessage')}
            action={{
              label: t('chores.add'),
              icon: 'add',
              onPress: () => navigation.navigate('AddChore', { startDate: today }),
            }}
          />
        }
        ListFooterComponent={<StarterSuggestions startDate={today} />}
      />
    </Screen>
  );
}
