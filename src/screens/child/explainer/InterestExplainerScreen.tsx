import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { createInterestLesson } from '@/domain/interestLesson';
import { useBackInterceptor } from '@/hooks/useBackInterceptor';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { getChild } from '@/services/children';

import { CompoundingStep } from './CompoundingStep';
import { DoublingStep } from './DoublingStep';
import { InterestStep } from './InterestStep';
import { SpendOrSaveStep } from './SpendOrSaveStep';

const STEP_COUNT = 4;

export function InterestExplainerScreen({ navigation, route }: ScreenProps<'InterestExplainer'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormatters();
  const lesson = createInterestLesson(useServiceQuery(getChild, route.params.childId));
  const [stepNumber, setStepNumber] = useState(1);
  const closeExplainer = (): void => navigation.popTo('ChildHome', route.params);

  useBackInterceptor(stepNumber > 1, () => setStepNumber(stepNumber - 1));

  return (
    <Screen
      header={
        <Header
          title={t('explainer.title')}
          action={stepNumber > 1 && <IconButton icon="close" label={t('common.close')} onPress={closeExplainer} />}
        />
      }
      footer={
        stepNumber < STEP_COUNT ? (
          <Button label={t('explainer.next')} onPress={() => setStepNumber(stepNumber + 1)} />
        ) : (
          <Button label={t('explainer.done')} onPress={closeExplainer} />
        )
      }
    >
      <ProgressBar
        label={t('explainer.progress', { step: stepNumber, total: STEP_COUNT })}
        progress={stepNumber / STEP_COUNT}
      />
      {lesson.isExample && (
        <Notice
          icon="color-wand"
          message={t('explainer.example', {
            balance: formatMoney(lesson.balanceCents),
            rate: formatRate(lesson.annualRateBasisPoints),
          })}
        />
      )}
      {stepNumber === 1 && <InterestStep lesson={lesson} />}
      {stepNumber === 2 && <CompoundingStep lesson={lesson} />}
      {stepNumber === 3 && <DoublingStep lesson={lesson} />}
      {stepNumber === 4 && <SpendOrSaveStep lesson={lesson} />}
    </Screen>
  );
}
