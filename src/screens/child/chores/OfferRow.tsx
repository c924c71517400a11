import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import type { ChoreOffer } from '@/domain/choreOffers';
import { countRemainingClaims } from '@/domain/occurrences';
import { useFormatters } from '@/hooks/useFormatters';

interface OfferRowProps {
  childId: string;
  offer: ChoreOffer;
}

export function OfferRow({ childId, offer }: OfferRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const { period, occurrence, dates } = offer;
  const { chore, assignees } = occurrence;
  const dateLabel = formatRelativeDate(occurrence.date);

  function describeOffer(): string {
    if (period !== 'today') {
      return dates.length > 1 ? t(`work.severalDays.${period}`, { date: dateLabel }) : dateLabel;
    }
    if (chore.assignmentMode === 'rotation') {
      return t('work.yourTurn');
    }
    if (assignees !== 'all' && assignees.length <= chore.maxClaims) {
      return assignees.length === 1 ? t('work.justForYou') : t('work.savedForYou');
    }
    return chore.maxClaims > 1
      ? t('chores.spotsLeft', { count: countRemainingClaims(occurrence) })
      : t('work.firstCome');
  }

  return (
    <View className="flex-row items-center pr-3.5">
      <View className="-mr-1.5 flex-1">
        <ListRow
          leading={<EmojiTile emoji={chore.emoji} />}
          title={chore.title}
          subtitle={describeOffer()}
          trailing={<Pill label={formatMoney(chore.rewardCents)} />}
        />
      </View>
      <Button
        size="compact"
        variant={period === 'today' ? 'primary' : 'secondary'}
        label={t('work.claim.action')}
        aria-label={t('work.claim.label', { title: chore.title, date: dateLabel })}
        onPress={() => navigation.navigate('ClaimChore', { childId, choreId: chore.id, dates })}
      />
    </View>
  );
}
