import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { LedgerEntry } from '@/domain/ledger';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useShowToast } from '@/hooks/useShowToast';
import { voidTransaction } from '@/services/ledger';

interface VoidDialogProps {
  entry: LedgerEntry;
  childName: string;
  onCancel: () => void;
}

export function VoidDialog({ entry, childName, onCancel }: VoidDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { formatMoney } = useFormatters();
  const type = entry.amountCents > 0 ? 'deposit' : 'withdrawal';
  const voiding = useSubmitMutation(voidTransaction, () => {
    navigation.goBack();
    showToast(t('ledger.void.done'));
  });

  return (
    <ConfirmDialog
      icon="arrow-undo"
      title={t(`ledger.void.${type}.title`)}
      message={t(`ledger.void.${type}.message`, { name: childName, amount: formatMoney(Math.abs(entry.amountCents)) })}
      error={voiding.errorMessage}
      confirmLabel={t('ledger.void.confirm')}
      destructive
      onConfirm={() => voiding.mutate(entry.id)}
      onCancel={onCancel}
    />
  );
}
