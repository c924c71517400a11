import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/layout/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconHeading } from '@/components/ui/IconHeading';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { cancelClaim, getClaim } from '@/services/claims';

export function UnclaimSheet({ navigation, route }: ScreenProps<'Unclaim'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const claim = useServiceQuery(getClaim, route.params.claimId);
  const cancellation = useSubmitMutation(cancelClaim, () => navigation.goBack());

  return (
    <BottomSheet
      footer={
        <>
          <SubmitButton
            label={t('work.unclaim.confirm')}
            error={cancellation.errorMessage}
            onPress={() => cancellation.mutate(claim.id, 'child')}
          />
          <Button variant="text" label={t('work.unclaim.cancel')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <IconHeading
        icon="arrow-undo"
        title={t('work.unclaim.title')}
        message={t('work.unclaim.message', { title: claim.choreTitle, amount: formatMoney(claim.amountCents) })}
      />
    </BottomSheet>
  );
}
