import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type InterestLesson, projectYearEndBalanceCents, projectYearInterestCents } from '@/domain/interestLesson';
import { useFormatters } from '@/hooks/useFormatters';

import { GrowthScene } from './GrowthScene';
import { StepLayout } from './StepLayout';

export function InterestStep({ lesson }: { lesson: InterestLesson }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const duration = t('time.years', { count: 1 });

  return (
    <StepLayout title={t('explainer.interest.title')} message={t('explainer.interest.message')}>
      <GrowthScene
        stages={[
          { label: t('time.today'), amountCents: lesson.balanceCents, mascotScales: [1] },
          {
            label: t('explainer.after', { duration }),
            amountCents: projectYearEndBalanceCents(lesson, 1),
            mascotScales: [1, 0.5],
          },
        ]}
        conclusion={t('explainer.interest.conclusion', { interest: formatMoney(projectYearInterestCents(lesson, 1)) })}
      />
    </StepLayout>
  );
}
