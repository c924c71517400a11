import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { createChild, listChildren } from '@/services/children';
import { childColors } from '@/theme/colors';

import { DEFAULT_ALLOWANCE_DAY } from './AllowanceFields';
import { AVATARS } from './avatars';
import { ChildForm } from './ChildForm';

/** High enough that a child's small balance earns a cent every few days. */
const DEFAULT_RATE_BASIS_POINTS = 1000;

export function AddChildScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRateInput } = useFormatters();
  const siblings = useServiceQuery(listChildren);
  const unusedAvatar = AVATARS.find((avatar) => siblings.every((sibling) => sibling.avatar !== avatar));
  const unusedColor = childColors.find(({ hex }) => siblings.every((sibling) => sibling.color !== hex));

  return (
    <ChildForm
      title={t('childEditor.addTitle')}
      saveChild={createChild}
      defaultValues={{
        name: '',
        avatar: unusedAvatar ?? AVATARS[0],
        color: (unusedColor ?? childColors[0]).hex,
        annualRateBasisPoints: formatRateInput(DEFAULT_RATE_BASIS_POINTS),
        allowanceFreq: 'none',
        allowanceAmountCents: '',
        allowanceDay: DEFAULT_ALLOWANCE_DAY,
        startingBalanceCents: '',
      }}
    />
  );
}
