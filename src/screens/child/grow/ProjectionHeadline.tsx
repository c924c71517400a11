import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { MAX_BALANCE_CENTS } from '@/domain/money';
import type { ProjectionPoint } from '@/domain/projection';
import { useFormatters } from '@/hooks/useFormatters';

interface ProjectionHeadlineProps {
  caption: string;
  title: string;
  point: ProjectionPoint;
  showsInterest: boolean;
}

/** Sits above the chart, where the hand that touches the chart does not cover it. */
export function ProjectionHeadline({ caption, title, point, showsInterest }: ProjectionHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isAtMaximum = point.withInterestCents === MAX_BALANCE_CENTS;
  const interestCents = point.withInterestCents - point.withoutInterestCents;

  return (
    <View className="mb-2 items-start gap-1">
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      <Text variant="title" tabular>
        {title}
      </Text>
      {isAtMaximum && <Pill icon="trophy" tint="primary" label={t('grow.maximumProjection')} />}
      {showsInterest && !isAtMaximum && (
        <Pill icon="leaf" label={t('grow.interestShare', { amount: formatMoney(interestCents) })} />
      )}
    </View>
  );
}
