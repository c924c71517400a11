import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import {
  type InterestLesson,
  LESSON_YEARS,
  listSpendingOptionsCents,
  projectYearEndBalanceCents,
} from '@/domain/interestLesson';
import { useFormatters } from '@/hooks/useFormatters';

import { GrowthScene } from './GrowthScene';
import { StepLayout } from './StepLayout';

export function SpendOrSaveStep({ lesson }: { lesson: InterestLesson }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatCompactMoney } = useFormatters();
  const optionsCents = listSpendingOptionsCents(lesson.balanceCents);
  const [amountCents, setAmountCents] = useState(Math.min(...optionsCents));

  function projectStage(yearCount: number): { label: string; amountCents: number } {
    return {
      label: t('explainer.after', { duration: t('time.years', { count: yearCount }) }),
      amountCents: projectYearEndBalanceCents({ ...lesson, balanceCents: amountCents }, yearCount),
    };
  }

  const lastStage = projectStage(LESSON_YEARS.last);
  return (
    <StepLayout title={t('explainer.spendOrSave.title')} message={t('explainer.spendOrSave.message')}>
      <ChipGroup
        label={t('explainer.spendOrSave.amount')}
        options={optionsCents.map((value) => ({
          value,
          label: value === lesson.balanceCents ? t('explainer.spendOrSave.all') : formatCompactMoney(value),
        }))}
        selectedValues={[amountCents]}
        onSelect={setAmountCents}
      />
      <GrowthScene
        stages={[
          { label: t('time.today'), amountCents, mascotScales: [0.55] },
          { ...projectStage(LESSON_YEARS.middle), mascotScales: [0.9] },
          { ...lastStage, mascotScales: [1.3] },
        ]}
        conclusion={t('explainer.spendOrSave.conclusion', {
          amount: formatMoney(amountCents),
          projected: formatMoney(lastStage.amountCents),
          duration: t('time.years', { count: LESSON_YEARS.last }),
        })}
      />
    </StepLayout>
  );
}
