import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useFileMutation } from '@/hooks/useFileMutation';
import { shareLedgerCsv } from '@/services/statements';

export function ShareLedgerButton({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const sharing = useFileMutation(shareLedgerCsv);

  function shareLedger(): void {
    sharing.mutate(childId, {
      columns: t('ledger.columns', { returnObjects: true }),
      types: t('ledger.types', { returnObjects: true }),
    });
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('statement.shareCsv')}
      disabled={sharing.isPending}
      onPress={shareLedger}
    />
  );
}
