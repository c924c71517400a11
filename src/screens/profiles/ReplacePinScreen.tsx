import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinCreationForm } from '@/components/features/pin/PinCreationForm';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { setPin } from '@/services/pin';

/** Shown when a family exists without a secret, as on a phone restored from a system backup. */
export function ReplacePinScreen(): ReactElement {
  const { t } = useTranslation();
  const replacement = useSubmitMutation(setPin);

  return (
    <PinCreationForm
      title={t('pin.missing.title')}
      message={t('pin.missing.message')}
      error={replacement.errorMessage}
      isPending={replacement.isPending}
      onCreate={replacement.mutate}
    />
  );
}
