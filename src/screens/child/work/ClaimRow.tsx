import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmojiTile } from '@/components/ui/EmojiTile';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import type { ClaimDetails } from '@/domain/claims';
import type { ClaimState } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import type { Tint } from '@/theme/tones';

import { ClaimedChoreDetails } from './ClaimedChoreDetails';

const AMOUNT_PILL_PROPS: Partial<Record<ClaimState, { tint: Tint; icon: IconName }>> = {
  invoiced: { tint: 'info', icon: 'time' },
  approved: { tint: 'success', icon: 'checkmark-circle' },
};

export function ClaimRow({ claim }: { claim: ClaimDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const { id: claimId, state, choreTitle } = claim;
  const dateLabel = formatRelativeDate(claim.occurrenceDate);
  const amount = formatMoney(claim.amountCents);

  return (
    <View>
      <ListRow
        aria-label={`${choreTitle}, ${dateLabel}, ${amount}`}
        leading={<EmojiTile emoji={claim.choreEmoji} />}
        title={choreTitle}
        subtitle={dateLabel}
        trailing={<Pill label={amount} {...AMOUNT_PILL_PROPS[state]} />}
      />
      {state === 'rejected' && (
        <View className="gap-3 px-3.5 pb-3.5">
          <Notice tint="danger" icon="chatbubble-ellipses" message={claim.rejectReason || t('work.noReason')} />
          <Button
            size="compact"
            label={t('work.invoice.resend')}
            aria-label={`${t('work.invoice.resend')}, ${choreTitle}`}
            onPress={() => navigation.navigate('SendInvoice', { claimId })}
          />
        </View>
      )}
      {state === 'claimed' && <ClaimedChoreDetails claim={claim} />}
    </View>
  );
}
