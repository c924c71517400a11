import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { BalanceFigure } from './BalanceFigure';
import { Sparkline } from './Sparkline';

interface SavingsCardProps {
  label: string;
  balanceCents: number;
  history?: { balancesCents: number[]; color: string };
  /** Shown beneath the balance. */
  children: ReactNode;
}

export function SavingsCard({ label, balanceCents, history, children }: SavingsCardProps): ReactElement {
  return (
    <Card variant="hero" padded={false}>
      <View className="items-center px-4 pt-4">
        <Text variant="caption" tone="muted" className="text-center">
          {label}
        </Text>
        <BalanceFigure balanceCents={balanceCents} />
        {children}
      </View>
      {history ? <Sparkline {...history} height={54} className="mt-1" /> : <View className="h-5" />}
    </Card>
  );
}
