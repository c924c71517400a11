import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetHeader } from '@/components/layout/SheetHeader';
import { Confetti } from '@/components/ui/Confetti';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { isUnassigned } from '@/domain/assignment';
import { findClaimRefusal, getClaimWindow } from '@/domain/claims';
import { findChildClaim, getOccurrenceRewardCents, type Occurrence } from '@/domain/occurrences';
import type { DateRange } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/i18n/formatList';
import type { ScreenProps } from '@/navigation/types';
import { listChildren } from '@/services/children';
import { getOccurrence } from '@/services/occurrences';

import { type ClaimAction, ClaimActionDialog } from './ClaimActionDialog';
import { OccurrenceActions } from './OccurrenceActions';
import { ParticipantRow } from './ParticipantRow';

type NoticeKey = 'skipped' | 'removed' | 'unassigned' | 'upcoming' | 'expired';

function findNoticeKey({ status, chore, date, claims }: Occurrence, claimWindow: DateRange): NoticeKey | null {
  if (status !== 'scheduled') {
    return status;
  }
  if (isUnassigned(chore)) {
    return 'unassigned';
  }
  if (date > claimWindow.toDate) {
    return 'upcoming';
  }
  return date < claimWindow.fromDate && claims.length === 0 ? 'expired' : null;
}

export function OccurrenceSheet({ route }: ScreenProps<'Occurrence'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const claimWindow = getClaimWindow(useToday());
  const occurrence = useServiceQuery(getOccurrence, route.params);
  const children = useServiceQuery(listChildren);
  const [action, setAction] = useState<ClaimAction | null>(null);
  const [paymentCount, setPaymentCount] = useState(0);
  const { chore, date } = occurrence;
  const noticeKey = findNoticeKey(occurrence, claimWindow);

  const participants = children
    .map((child) => ({ child, claim: findChildClaim(occurrence, child.id) }))
    .filter(({ child, claim }) => claim !== undefined || findClaimRefusal(occurrence, child.id, claimWindow) === null);

  return (
    <BottomSheet
      header={
        <SheetHeader
          leading={<EmojiTile emoji={chore.emoji} tint="primary" />}
          title={chore.title}
          subtitle={joinDetails(formatRelativeDate(date), formatMoney(getOccurrenceRewardCents(occurrence)))}
        />
      }
      footer={<OccurrenceActions occurrence={occurrence} />}
      dialog={
        action && (
          <ClaimActionDialog
            occurrence={occurrence}
            action={action}
            onPaid={() => setPaymentCount(paymentCount + 1)}
            onClose={() => setAction(null)}
          />
        )
      }
    >
      {chore.description !== '' && <Text tone="muted">{chore.description}</Text>}
      {noticeKey !== null && <Notice message={t(`chores.notices.${noticeKey}`)} />}
      {participants.length > 0 && (
        <ListCard className="mt-1">
          {participants.map(({ child, claim }) => (
            <ParticipantRow key={child.id} child={child} claim={claim} onAction={setAction} />
          ))}
        </ListCard>
      )}
      {paymentCount > 0 && <Confetti key={paymentCount} />}
    </BottomSheet>
  );
}
