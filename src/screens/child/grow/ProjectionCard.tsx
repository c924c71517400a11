import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { addLocalDays, MONTHS_PER_YEAR } from '@/domain/dates';
import { projectHorizon, sampleProjection } from '@/domain/projection';
import type { Child } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { formatHorizon } from './formatHorizon';
import { HorizonSlider } from './HorizonSlider';
import { ProjectionChart } from './ProjectionChart';
import { ProjectionHeadline } from './ProjectionHeadline';
import { ProjectionLegend } from './ProjectionLegend';

interface ProjectionCardProps {
  child: Child;
  includesAllowance: boolean;
}

export function ProjectionCard({ child, includesAllowance }: ProjectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatRate } = useFormatters();
  const today = useToday();
  const [horizonMonths, setHorizonMonths] = useState(MONTHS_PER_YEAR);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const input = { ...child, horizonMonths, allowance: includesAllowance ? { ...child, today } : undefined };
  const points = sampleProjection(input);
  const horizonPoint = projectHorizon(input);
  const touchedPoint = touchedIndex === null ? undefined : points[touchedIndex];
  const horizon = formatHorizon(horizonMonths, t);
  const amount = formatMoney(horizonPoint.withInterestCents);
  const hasRate = child.annualRateBasisPoints > 0;

  return (
    <Card>
      {touchedPoint ? (
        <ProjectionHeadline
          caption={t('grow.touchedDate', { date: formatDate(addLocalDays(today, touchedPoint.dayOffset), 'medium') })}
          title={formatMoney(touchedPoint.withInterestCents)}
          point={touchedPoint}
          showsInterest={hasRate}
        />
      ) : (
        <ProjectionHeadline
          caption={
            hasRate ? t('grow.rate', { rate: formatRate(child.annualRateBasisPoints) }) : t('grow.allowanceOnly')
          }
          title={t('grow.projection', { horizon, amount })}
          point={horizonPoint}
          showsInterest={hasRate}
        />
      )}
      <ProjectionChart
        points={points}
        today={today}
        summary={t('grow.chartSummary', { horizon, amount, baseline: formatMoney(horizonPoint.withoutInterestCents) })}
        touchedPoint={touchedPoint}
        onTouch={setTouchedIndex}
      />
      {hasRate && <ProjectionLegend />}
      <HorizonSlider horizonMonths={horizonMonths} onChange={setHorizonMonths} />
    </Card>
  );
}
