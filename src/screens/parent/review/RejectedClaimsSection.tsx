import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmojiTile } from '@/components/ui/EmojiTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useChoreLabels } from '@/hooks/useChoreLabels';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { joinDetails } from '@/i18n/formatList';
import { listRejectedClaims } from '@/services/claims';

/** Only a parent can cancel a rejected claim, so each one links to the sheet that does. */
export function RejectedClaimsSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();
  const { formatChildNames } = useChoreLabels();
  const claims = useServiceQuery(listRejectedClaims);

  if (claims.length === 0) {
    return null;
  }
  return (
    <Section title={t('review.rejected')}>
      <ListCard>
        {claims.map(({ id, childId, choreId, choreEmoji, choreTitle, occurrenceDate }) => (
          <ListRow
            key={id}
            leading={<EmojiTile emoji={choreEmoji} />}
            title={choreTitle}
            subtitle={joinDetails(formatChildNames([childId], 'and'), formatRelativeDate(occurrenceDate))}
            chevron
            onPress={() => navigation.navigate('Occurrence', { choreId, occurrenceDate })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
