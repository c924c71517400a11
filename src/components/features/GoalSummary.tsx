import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { countDaysBetween } from '@/domain/dates';
import type { GoalProgress } from '@/domain/goals';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/i18n/formatList';

interface GoalSummaryProps {
  goalProgress: GoalProgress;
  onPress?: () => void;
}

export function GoalSummary({ goalProgress, onPress }: GoalSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShare, formatDate, formatDuration } = useFormatters();
  const today = useToday();
  const { goal, progress, remainingCents, estimatedDate, remainingChoreCount } = goalProgress;
  const isReached = remainingCents === 0;
  const tone = isReached ? 'success' : 'primary';

  const subtitle = isReached
    ? joinDetails(formatMoney(goal.priceCents), t(goal.state === 'requested' ? 'goals.requested' : 'goals.reached'))
    : joinDetails(
        t('goals.remaining', { amount: formatMoney(remainingCents) }),
        remainingChoreCount !== null && t('goals.choreCount', { count: remainingChoreCount }),
      );
  const estimate = estimatedDate
    ? t('goals.estimate', {
        duration: formatDuration(countDaysBetween(today, estimatedDate)),
        date: formatDate(estimatedDate, 'medium'),
      })
    : t('goals.noEstimate');

  return (
    <View>
      <ListRow
        aria-label={`${goal.name}, ${subtitle}`}
        leading={<EmojiTile emoji={goal.emoji} tint={isReached ? 'success' : 'neutral'} />}
        title={goal.name}
        subtitle={subtitle}
        trailing={<Pill tint={tone} label={formatShare(progress)} />}
        onPress={onPress}
      />
      <View className="gap-2 px-3.5 pb-3.5">
        <ProgressBar label={t('goals.progress', { name: goal.name })} progress={progress} tone={tone} />
        {!isReached && (
          <Text variant="caption" tone="muted">
            {estimate}
          </Text>
        )}
      </View>
    </View>
  );
}
