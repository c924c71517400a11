import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getChild, updateChild } from '@/services/children';

import { ChildForm } from './ChildForm';

export function EditChildScreen({ navigation, route }: ScreenProps<'EditChild'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput, formatRateInput } = useFormatters();
  const { childId } = route.params;
  const child = useServiceQuery(getChild, childId);

  return (
    <ChildForm
      title={t('childEditor.editTitle')}
      savedChild={child}
      saveChild={(context, profile) => updateChild(context, childId, profile)}
      defaultValues={{
        name: child.name,
        avatar: child.avatar,
        color: child.color,
        annualRateBasisPoints: formatRateInput(child.annualRateBasisPoints),
        allowanceFreq: child.allowanceFreq,
        allowanceAmountCents: child.allowanceFreq === 'none' ? '' : formatAmountInput(child.allowanceAmountCents),
        allowanceDay: child.allowanceDay,
        startingBalanceCents: '',
      }}
    >
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('childEditor.delete.action', { name: child.name })}
        onPress={() => navigation.navigate('DeleteChild', { childId })}
      />
    </ChildForm>
  );
}
