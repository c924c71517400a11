import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { MONTHS_PER_YEAR } from '@/domain/dates';
import { projectHorizon, sampleProjection } from '@/domain/projection';
import type { Child } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { formatHorizon } from './formatHorizon';
import { HorizonSlider } from './HorizonSlider';
import { ProjectionChart } from './ProjectionChart';

interface ProjectionCardProps {
  child: Child;
  includesAllowance: boolean;
}

export function ProjectionCard({ child, includesAllowance }: ProjectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormatters();
  const today = useToday();
  const [horizonMonths, setHorizonMonths] = useState(MONTHS_PER_YEAR);

  const input = { ...child, horizonMonths, allowance: includesAllowance ? { ...child, today } : undefined };
  const { withInterestCents, withoutInterestCents } = projectHorizon(input);
  const horizon = formatHorizon(horizonMonths, t);
  const amount = formatMoney(withInterestCents);

  return (
    <Card className="gap-2">
      <View className="items-start gap-1">
        <Text variant="caption" tone="muted">
          {child.annualRateBasisPoints > 0
            ? t('grow.rate', { rate: formatRate(child.annualRateBasisPoints) })
            : t('grow.allowanceOnly')}
        </Text>
        <Text variant="title" tabular>
          {t('grow.projection', { horizon, amount })}
        </Text>
        {child.annualRateBasisPoints > 0 && (
          <Pill
            icon="leaf"
            label={t('grow.interestShare', { amount: formatMoney(withInterestCents - withoutInterestCents) })}
          />
        )}
      </View>
      <ProjectionChart
        points={sampleProjection(input)}
        today={today}
        summary={t('grow.chartSummary', { horizon, amount, baseline: formatMoney(withoutInterestCents) })}
      />
      <HorizonSlider horizonMonths={horizonMonths} onChange={setHorizonMonths} />
    </Card>
  );
}
