import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildBalanceList } from '@/components/features/ChildBalanceList';
import { DestructiveActionSheet } from '@/components/features/pin/DestructiveActionSheet';
import { Text } from '@/components/ui/Text';
import { deferOperation } from '@/hooks/deferOperation';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useShowToast } from '@/hooks/useShowToast';
import type { ScreenProps } from '@/navigation/types';
import { deleteChild, getChild } from '@/services/children';

export function DeleteChildSheet({ navigation, route }: ScreenProps<'DeleteChild'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const child = useServiceQuery(getChild, route.params.childId);
  const { name } = child;
  const deletion = useSubmitMutation(deferOperation(deleteChild), () => {
    navigation.popTo('ParentDashboard');
    showToast(t('childEditor.delete.done', { name }));
  });

  return (
    <DestructiveActionSheet
      title={t('childEditor.delete.title', { name })}
      confirmLabel={t('childEditor.delete.confirm')}
      pinMessage={t('childEditor.delete.pinMessage', { name })}
      error={deletion.errorMessage}
      isPending={deletion.isPending}
      onConfirm={() => deletion.mutate(child.id)}
    >
      <Text tone="muted">{t('childEditor.delete.message')}</Text>
      <ChildBalanceList profiles={[child]} />
    </DestructiveActionSheet>
  );
}
