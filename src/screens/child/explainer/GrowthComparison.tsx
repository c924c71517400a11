import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { Tone } from '@/theme/tones';

export const FULL_COIN_SIZE = 88;

interface Stage {
  label: string;
  amountCents: number;
  /** One mascot is drawn for each size. */
  coinSizes: number[];
}

function StageColumn({ label, amountCents, coinSizes, tone }: Stage & { tone: Tone }): ReactElement {
  const { formatMoney } = useFormatters();

  return (
    <View accessible className="flex-1 items-center py-4">
      <View className="mb-3 flex-row items-end">
        {coinSizes.map((size, index) => (
          // The mascot's drawing has empty margins, which would separate adjacent coins.
          <View key={index} style={{ marginHorizontal: -size / 6 }}>
            <Mascot size={size} />
          </View>
        ))}
      </View>
      <Figure variant="title" tone={tone}>
        {formatMoney(amountCents)}
      </Figure>
      <Text variant="caption" tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function GrowthComparison({ before, after }: { before: Stage; after: Stage }): ReactElement {
  return (
    <View className="flex-row items-center">
      <StageColumn {...before} tone="neutral" />
      <Icon name="arrow-forward" tone="muted" />
      <StageColumn {...after} tone="success" />
    </View>
  );
}
