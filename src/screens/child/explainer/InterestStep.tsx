import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type InterestLesson, projectYears } from '@/domain/interestLesson';
import { useFormatters } from '@/hooks/useFormatters';

import { FULL_COIN_SIZE, GrowthComparison } from './GrowthComparison';
import { StepLayout } from './StepLayout';

export function InterestStep({ lesson }: { lesson: InterestLesson }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { balanceCents, annualRateBasisPoints } = lesson;
  const projectedCents = projectYears(balanceCents, annualRateBasisPoints, 1);

  return (
    <StepLayout
      title={t('explainer.interest.title')}
      message={t('explainer.interest.message', {
        balance: formatMoney(balanceCents),
        interest: formatMoney(projectedCents - balanceCents),
      })}
    >
      <GrowthComparison
        before={{ label: t('time.today'), amountCents: balanceCents, coinSizes: [FULL_COIN_SIZE] }}
        after={{
          label: t('explainer.after', { duration: t('time.years', { count: 1 }) }),
          amountCents: projectedCents,
          coinSizes: [FULL_COIN_SIZE, FULL_COIN_SIZE / 2],
        }}
      />
    </StepLayout>
  );
}
