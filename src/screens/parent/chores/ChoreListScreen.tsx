import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { CardSectionList } from '@/components/ui/CardSectionList';
import { isUnassigned } from '@/domain/assignment';
import type { Chore } from '@/domain/types';
import { useChoreLabels } from '@/hooks/useChoreLabels';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/i18n/formatList';
import type { ScreenProps } from '@/navigation/types';
import { listChores } from '@/services/chores';

import { AddChoreButton } from './AddChoreButton';
import { ArchivedChoreRow } from './ArchivedChoreRow';
import { ChoreRow } from './ChoreRow';
import { NoChoresState } from './NoChoresState';

const SECTION_KEYS = ['unassigned', 'repeating', 'oneTime', 'archived'] as const;

function getSectionKey(chore: Chore): (typeof SECTION_KEYS)[number] {
  if (chore.archived) {
    return 'archived';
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
    data: newestFirstChores.filter((chore) => getSectionKey(chore) === key),
  }));

  function renderChore(chore: Chore): ReactElement {
    if (chore.archived) {
      return <ArchivedChoreRow chore={chore} subtitle={describeSchedule(chore)} />;
    }
    return (
      <ChoreRow
        chore={chore}
        subtitle={joinDetails(describeSchedule(chore), describeAssignment(chore))}
        status={isUnassigned(chore) ? 'unassigned' : 'active'}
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
        ListEmptyComponent={<NoChoresState title={t('chores.all.empty')} startDate={today} />}
      />
    </Screen>
  );
}
