import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useBackInterceptor } from '@/hooks/useBackInterceptor';

interface DiscardGuard {
  /** Pass it as the `dialog` of the `Screen` or `BottomSheet`. */
  discardDialog: ReactElement | null;
  /** Goes back without asking, after a save. */
  closeForm: () => void;
}

/** Asks for confirmation before the user leaves a form with unsaved changes. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);

  useBackInterceptor(isDirty, (action) => {
    if (isClosingRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    discardDialog: blockedAction && (
      <ConfirmDialog
        icon="create"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        destructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    closeForm: () => {
      isClosingRef.current = true;
      navigation.goBack();
    },
  };
}
