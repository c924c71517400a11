import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoalSummary } from '@/components/features/GoalSummary';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { Notice } from '@/components/ui/Notice';
import type { GoalProgress } from '@/domain/goals';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useShowToast } from '@/hooks/useShowToast';
import { cancelPurchaseRequest, requestPurchase } from '@/services/goals';

export function GoalRow({ goalProgress }: { goalProgress: GoalProgress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const request = useServiceMutation(requestPurchase, { onSuccess: () => showToast(t('goals.requestSent')) });
  const cancellation = useServiceMutation(cancelPurchaseRequest);
  const { id: goalId, name, state, declineReason } = goalProgress.goal;
  const isReached = goalProgress.remainingCents === 0;

  return (
    <View>
      <GoalSummary goalProgress={goalProgress} onPress={() => navigation.navigate('EditGoal', { goalId })} />
      {state === 'declined' && (
        <Notice
          tint="primary"
          icon="chatbubble-ellipses"
          message={declineReason ? t('goals.declinedWithReason', { reason: declineReason }) : t('goals.declined')}
          className="mx-3.5 mb-3.5"
        />
      )}
      {state === 'requested' && (
        <Notice
          icon="time"
          message={t('goals.waiting')}
          action={{ label: t('goals.cancelRequest'), onPress: () => cancellation.mutate(goalId) }}
          className="mx-3.5 mb-3.5"
        />
      )}
      {isReached && state !== 'requested' && (
        <Button
          size="compact"
          variant="success"
          icon="bag-handle"
          label={t('goals.request')}
          aria-label={`${t('goals.request')} ${name}`}
          className="mx-3.5 mb-3.5"
          onPress={() => request.mutate(goalId)}
        />
      )}
      {isReached && state === 'saving' && <Confetti />}
    </View>
  );
}
