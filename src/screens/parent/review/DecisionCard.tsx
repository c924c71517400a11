import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildAvatar } from '@/components/features/ChildAvatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Child } from '@/domain/types';

interface DecisionCardProps {
  child: Child;
  title: string;
  emoji: string;
  subtitle: string;
  amount: string;
  refuseLabel: string;
  approveDisabled?: boolean;
  onRefuse: () => void;
  onApprove: () => void;
  /** Shown above the buttons. */
  children: ReactNode;
}

export function DecisionCard({
  child,
  title,
  emoji,
  subtitle,
  amount,
  refuseLabel,
  approveDisabled,
  onRefuse,
  onApprove,
  children,
}: DecisionCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card padded={false}>
      <ListRow
        aria-label={`${title}, ${subtitle}, ${amount}`}
        leading={<ChildAvatar child={child} />}
        title={`${title} ${emoji}`}
        subtitle={subtitle}
        trailing={
          <Text variant="heading" tabular>
            {amount}
          </Text>
        }
      />
      <View className="gap-3 px-3.5 pb-3.5">
        {children}
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="compact"
            variant="secondary"
            label={refuseLabel}
            aria-label={t('review.decisionLabel', { action: refuseLabel, title, name: child.name })}
            className="grow"
            onPress={onRefuse}
          />
          <Button
            size="compact"
            variant="success"
            icon="checkmark"
            label={t('review.approve')}
            aria-label={t('review.decisionLabel', { action: t('review.approve'), title, name: child.name })}
            className="grow-[2]"
            disabled={approveDisabled}
            onPress={onApprove}
          />
        </View>
      </View>
    </Card>
  );
}
