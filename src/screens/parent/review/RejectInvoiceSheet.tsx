import type { ReactElement } from 'react';

import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getClaim, rejectInvoice } from '@/services/claims';

import { ReasonForm } from './ReasonForm';

export function RejectInvoiceSheet({ route }: ScreenProps<'RejectInvoice'>): ReactElement {
  const claim = useServiceQuery(getClaim, route.params.claimId);

  return (
    <ReasonForm
      decision="reject"
      childId={claim.childId}
      subject={claim.choreTitle}
      saveReason={(context, reason) => rejectInvoice(context, claim.id, reason)}
    />
  );
}
