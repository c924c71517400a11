import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

interface RewardFigureProps {
  label: string;
  amountCents: number;
}

export function RewardFigure({ label, amountCents }: RewardFigureProps): ReactElement {
  const { formatMoney } = useFormatters();
  const amount = formatMoney(amountCents);

  return (
    <View accessible role="group" aria-label={`${label} ${amount}`} className="items-center pt-2">
      <Text tone="muted">{label}</Text>
      <Figure tone="success">{amount}</Figure>
    </View>
  );
}
