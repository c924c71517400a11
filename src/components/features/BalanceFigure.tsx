import type { ComponentProps, ReactElement } from 'react';

import { Figure } from '@/components/ui/Figure';
import { useCountUp } from '@/hooks/useCountUp';
import { useFormatters } from '@/hooks/useFormatters';

interface BalanceFigureProps extends Pick<ComponentProps<typeof Figure>, 'variant' | 'align'> {
  balanceCents: number;
}

/** A large balance that counts to each new value. */
export function BalanceFigure({ balanceCents, ...figureProps }: BalanceFigureProps): ReactElement {
  const { formatMoney } = useFormatters();
  const displayedCents = useCountUp(balanceCents);
  return <Figure {...figureProps}>{formatMoney(displayedCents)}</Figure>;
}
