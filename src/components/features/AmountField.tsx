import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { useFormatters } from '@/hooks/useFormatters';

/** A form field for money, with the decimal pad and the family's currency symbol. */
export function AmountField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactElement {
  const { currencyAffix, formatAmountInput } = useFormatters();
  return <FormTextField inputMode="decimal" placeholder={formatAmountInput(0)} {...currencyAffix} {...props} />;
}
