import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export type FailureKind = 'database' | 'render';

interface FailureScreenProps {
  kind: FailureKind;
  onRetry: () => void;
}

export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />}>
      <EmptyState title={t(`errors.failure.${kind}.title`)} message={t(`errors.failure.${kind}.message`)} />
    </Screen>
  );
}
