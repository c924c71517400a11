import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InterestLesson } from '@/domain/interestLesson';
import { countDoublingDays } from '@/domain/projection';
import { useFormatters } from '@/hooks/useFormatters';

import { FULL_COIN_SIZE, GrowthComparison } from './GrowthComparison';
import { StepLayout } from './StepLayout';

export function DoublingStep({ lesson }: { lesson: InterestLesson }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatRate } = useFormatters();
  const { balanceCents, annualRateBasisPoints } = lesson;
  const doublingDays = countDoublingDays(annualRateBasisPoints);

  if (doublingDays === null) {
    return null;
  }
  const duration = formatDuration(doublingDays);
  return (
    <StepLayout
      title={t('explainer.doubling.title')}
      message={t('explainer.doubling.message', { rate: formatRate(annualRateBasisPoints), duration })}
    >
      <GrowthComparison
        before={{ label: t('time.today'), amountCents: balanceCents, coinSizes: [FULL_COIN_SIZE] }}
        after={{
          label: t('explainer.after', { duration }),
          amountCents: 2 * balanceCents,
          coinSizes: [FULL_COIN_SIZE, FULL_COIN_SIZE],
        }}
      />
    </StepLayout>
  );
}
