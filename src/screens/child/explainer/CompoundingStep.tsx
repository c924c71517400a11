import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type InterestLesson, LESSON_YEARS, projectYearInterestCents } from '@/domain/interestLesson';

import { GrowthScene } from './GrowthScene';
import { StepLayout } from './StepLayout';

const MAX_COIN_COUNT = 9;

export function CompoundingStep({ lesson }: { lesson: InterestLesson }): ReactElement {
  const { t } = useTranslation();
  const centsPerCoin = projectYearInterestCents(lesson, LESSON_YEARS.last) / MAX_COIN_COUNT;
  const stages = Object.values(LESSON_YEARS).map((year) => {
    const amountCents = projectYearInterestCents(lesson, year);
    return {
      label: t('explainer.compounding.year', { year }),
      amountCents,
      mascotScales: [0.6],
      earnedCoinCount: Math.max(Math.round(amountCents / centsPerCoin), 1),
    };
  });

  return (
    <StepLayout title={t('explainer.compounding.title')} message={t('explainer.compounding.message')}>
      <GrowthScene stages={stages} conclusion={t('explainer.compounding.conclusion')} />
    </StepLayout>
  );
}
