import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InterestLesson } from '@/domain/interestLesson';
import { countDoublingDays } from '@/domain/projection';
import { useFormatters } from '@/hooks/useFormatters';

import { GrowthScene } from './GrowthScene';
import { StepLayout } from './StepLayout';

export function DoublingStep({ lesson }: { lesson: InterestLesson }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const doublingDays = countDoublingDays(lesson.annualRateBasisPoints);

  if (doublingDays === null) {
    return null;
  }
  const duration = formatDuration(doublingDays);
  return (
    <StepLayout title={t('explainer.doubling.title')} message={t('explainer.doubling.message')}>
      <GrowthScene
        stages={[
          { label: t('time.today'), amountCents: lesson.balanceCents, mascotScales: [1] },
          { label: t('explainer.after', { duration }), amountCents: 2 * lesson.balanceCents, mascotScales: [1, 1] },
        ]}
        conclusion={t('explainer.doubling.conclusion', { duration })}
      />
    </StepLayout>
  );
}
