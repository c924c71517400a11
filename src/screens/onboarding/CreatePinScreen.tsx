import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinCreationForm } from '@/components/features/pin/PinCreationForm';
import { Header } from '@/components/layout/Header';
import { useParentSession } from '@/hooks/useParentSession';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import type { ScreenProps } from '@/navigation/types';
import { createFamily } from '@/services/family';

export function CreatePinScreen({ route }: ScreenProps<'CreatePin'>): ReactElement {
  const { t } = useTranslation();
  const { startSession } = useParentSession();
  const creation = useSubmitMutation(createFamily, startSession);

  return (
    <PinCreationForm
      header={<Header />}
      title={t('pin.create.title')}
      message={t('pin.create.message')}
      error={creation.errorMessage}
      isPending={creation.isPending}
      onCreate={(pin) => creation.mutate(route.params.family, pin)}
    />
  );
}
