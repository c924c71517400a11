import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Claim } from '@/domain/types';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { getChore } from '@/services/chores';

/** The instructions and actions of a claim that has no invoice yet. */
export function ClaimedChoreDetails({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, description } = useServiceQuery(getChore, claim.choreId);

  return (
    <View className="gap-3 px-3.5 pb-3.5">
      {description !== '' && <Text tone="muted">{description}</Text>}
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          size="compact"
          variant="secondary"
          label={t('work.unclaim.action')}
          aria-label={`${t('work.unclaim.action')}, ${title}`}
          className="grow"
          onPress={() => navigation.navigate('Unclaim', { claimId: claim.id })}
        />
        <Button
          size="compact"
          label={t('work.invoice.action')}
          aria-label={`${t('work.invoice.action')}, ${title}`}
          className="max-w-full grow-[4]"
          onPress={() => navigation.navigate('SendInvoice', { claimId: claim.id })}
        />
      </View>
    </View>
  );
}
