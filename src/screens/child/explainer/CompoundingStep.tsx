import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { type InterestLesson, projectYears } from '@/domain/interestLesson';
import { useFormatters } from '@/hooks/useFormatters';

import { StepLayout } from './StepLayout';

const COMPARED_YEARS = [1, 2, 5, 10];
const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 130;

export function CompoundingStep({ lesson }: { lesson: InterestLesson }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatters();
  const projectYear = (year: number): number => projectYears(lesson.balanceCents, lesson.annualRateBasisPoints, year);
  const bars = COMPARED_YEARS.map((year) => ({ year, interestCents: projectYear(year) - projectYear(year - 1) }));
  const maxInterestCents = Math.max(...bars.map((bar) => bar.interestCents));

  return (
    <StepLayout title={t('explainer.compounding.title')} message={t('explainer.compounding.message')}>
      <Text variant="label" tone="muted" className="text-center">
        {t('explainer.compounding.caption')}
      </Text>
      <View className="flex-row items-end gap-2">
        {bars.map(({ year, interestCents }) => (
          <View key={year} accessible className="flex-1 items-center gap-1">
            <Figure variant="strong" tone="success">
              {formatSignedMoney(interestCents)}
            </Figure>
            <View
              className="w-4/5 rounded-b rounded-t-xl bg-success"
              style={{ height: Math.max((MAX_BAR_HEIGHT * interestCents) / maxInterestCents, MIN_BAR_HEIGHT) }}
            />
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
              {t('explainer.compounding.year', { year })}
            </Text>
          </View>
        ))}
      </View>
    </StepLayout>
  );
}
