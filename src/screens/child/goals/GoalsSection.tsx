import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmojiTile } from '@/components/ui/EmojiTile';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MAX_OPEN_GOALS } from '@/domain/goals';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listGoalProgress, listRecentPurchases } from '@/services/goals';

import { GoalRow } from './GoalRow';

export function GoalsSection({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goals = useServiceQuery(listGoalProgress, childId);
  const purchasedGoals = useServiceQuery(listRecentPurchases, childId);
  const hasAddLink = goals.length > 0 && goals.length < MAX_OPEN_GOALS;
  const openAddGoal = (): void => navigation.navigate('AddGoal', { childId });

  return (
    <>
      <SectionHeader
        title={goals.length < MAX_OPEN_GOALS ? t('goals.title') : t('goals.fullTitle', { limit: MAX_OPEN_GOALS })}
        action={hasAddLink ? { label: t('goals.add'), icon: 'add-circle', onPress: openAddGoal } : undefined}
      />
      <ListCard>
        {purchasedGoals.map((goal) => (
          <ListRow
            key={goal.id}
            leading={<EmojiTile emoji={goal.emoji} tint="success" />}
            title={t('goals.purchased.title', { name: goal.name })}
            subtitle={t('goals.purchased.message')}
            trailing={<Icon name="checkmark-circle" size={26} tone="success" />}
          />
        ))}
        {goals.map((goalProgress) => (
          <GoalRow key={goalProgress.goal.id} goalProgress={goalProgress} />
        ))}
        {goals.length === 0 && (
          <ListRow
            aria-label={t('goals.add')}
            leading={<IconTile icon="flag" />}
            title={t('goals.add')}
            subtitle={t('goals.addHint')}
            chevron
            onPress={openAddGoal}
          />
        )}
      </ListCard>
    </>
  );
}
