import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { parseAmountCents, parseRateBasisPoints } from '@/domain/money';
import { projectBalanceCents } from '@/domain/projection';
import { MAX_RATE_BASIS_POINTS } from '@/domain/schemas/child';
import { useFormatters } from '@/hooks/useFormatters';

import type { ChildFormControl } from './types';

/** Illustrates the rate when the child's own balance would earn nothing in a month. */
const EXAMPLE_BALANCE_CENTS = 10_000;

function estimateMonthlyInterestCents(balanceCents: number, annualRateBasisPoints: number): number {
  return projectBalanceCents({ balanceCents, annualRateBasisPoints, horizonMonths: 1 }) - balanceCents;
}

interface RateFieldProps {
  control: ChildFormControl;
  savedBalanceCents: number | undefined;
}

export function RateField({ control, savedBalanceCents }: RateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [rateText, startingBalanceText] = useWatch({
    control,
    name: ['annualRateBasisPoints', 'startingBalanceCents'],
  });

  function describeMonthlyInterest(): string {
    const annualRateBasisPoints = parseRateBasisPoints(rateText);
    if (!annualRateBasisPoints || annualRateBasisPoints > MAX_RATE_BASIS_POINTS) {
      return t('childEditor.rateRangeHint');
    }
    const childBalanceCents = savedBalanceCents ?? parseAmountCents(startingBalanceText) ?? 0;
    const isEarning = estimateMonthlyInterestCents(childBalanceCents, annualRateBasisPoints) > 0;
    const balanceCents = isEarning ? childBalanceCents : EXAMPLE_BALANCE_CENTS;
    return t('childEditor.rateHint', {
      balance: formatMoney(balanceCents),
      interest: formatMoney(estimateMonthlyInterestCents(balanceCents, annualRateBasisPoints)),
    });
  }

  return (
    <FormTextField
      control={control}
      name="annualRateBasisPoints"
      label={t('childEditor.rate')}
      suffix={t('childEditor.rateSuffix')}
      hint={describeMonthlyInterest()}
      placeholder="0"
      inputMode="decimal"
    />
  );
}
