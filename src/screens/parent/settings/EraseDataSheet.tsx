import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErasePreview } from '@/components/features/backup/ErasePreview';
import { DestructiveActionSheet } from '@/components/features/pin/DestructiveActionSheet';
import { Text } from '@/components/ui/Text';
import { deferOperation } from '@/hooks/deferOperation';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { eraseAllData } from '@/services/family';

export function EraseDataSheet(): ReactElement {
  const { t } = useTranslation();
  const erasure = useSubmitMutation(deferOperation(eraseAllData));

  return (
    <DestructiveActionSheet
      title={t('settings.erase.title')}
      confirmLabel={t('settings.erase.confirm')}
      pinMessage={t('settings.erase.pinMessage')}
      error={erasure.errorMessage}
      isPending={erasure.isPending}
      onConfirm={() => erasure.mutate()}
    >
      <Text tone="muted">{t('settings.erase.message')}</Text>
      <ErasePreview />
    </DestructiveActionSheet>
  );
}
