import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { ListCard } from '@/components/ui/ListCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { type InterestLesson, listSpendingOptionsCents, projectYears } from '@/domain/interestLesson';
import { useFormatters } from '@/hooks/useFormatters';

import { StepLayout } from './StepLayout';

const HORIZON_YEARS = [1, 5, 10];

export function SpendOrSaveStep({ lesson }: { lesson: InterestLesson }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatCompactMoney } = useFormatters();
  const optionsCents = listSpendingOptionsCents(lesson.balanceCents);
  const [amountCents, setAmountCents] = useState(Math.min(...optionsCents));

  return (
    <StepLayout title={t('explainer.spendOrSave.title')} message={t('explainer.spendOrSave.message')}>
      <Field label={t('explainer.spendOrSave.spend')}>
        <ChipGroup
          label={t('explainer.spendOrSave.spend')}
          options={optionsCents.map((value) => ({
            value,
            label: value === lesson.balanceCents ? t('explainer.spendOrSave.all') : formatCompactMoney(value),
          }))}
          selectedValues={[amountCents]}
          onSelect={setAmountCents}
        />
      </Field>
      <View aria-live="polite">
        <Field label={t('explainer.spendOrSave.save', { amount: formatMoney(amountCents) })}>
          <ListCard>
            {HORIZON_YEARS.map((count) => (
              <ValueRow
                key={count}
                label={t('explainer.after', { duration: t('time.years', { count }) })}
                value={formatMoney(projectYears(amountCents, lesson.annualRateBasisPoints, count))}
                tone="success"
              />
            ))}
          </ListCard>
        </Field>
      </View>
    </StepLayout>
  );
}
