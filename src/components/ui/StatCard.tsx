import type { ReactElement } from 'react';

import type { Tone } from '@/theme/tones';

import { Card } from './Card';
import { Figure } from './Figure';
import { Text } from './Text';

interface StatCardProps {
  value: string;
  label: string;
  tone?: Tone;
}

/** Shares a `flex-row gap-2.5` row equally with its siblings. */
export function StatCard({ value, label, tone = 'success' }: StatCardProps): ReactElement {
  return (
    <Card accessible padded={false} className="flex-1 px-2 py-3">
      <Figure variant="heading" tone={tone}>
        {value}
      </Figure>
      <Text variant="caption" tone="muted" className="text-center">
        {label}
      </Text>
    </Card>
  );
}
