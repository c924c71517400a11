import type { ReactElement } from 'react';

import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { declinePurchase, getGoal } from '@/services/goals';

import { ReasonForm } from './ReasonForm';

export function DeclinePurchaseSheet({ route }: ScreenProps<'DeclinePurchase'>): ReactElement {
  const goal = useServiceQuery(getGoal, route.params.goalId);

  return (
    <ReasonForm
      decision="decline"
      childId={goal.childId}
      subject={goal.name}
      saveReason={(context, reason) => declinePurchase(context, goal.id, reason)}
    />
  );
}
