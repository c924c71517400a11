import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { TransactionType } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';

import { getAmountTone } from './getAmountTone';
import { TransactionIcon } from './TransactionIcon';

interface AmountRowProps {
  type: TransactionType;
  emoji?: string | null;
  title: string;
  subtitle: string;
  amountCents: number;
  isVoided?: boolean;
  onPress?: () => void;
}

export function AmountRow({
  type,
  emoji,
  title,
  subtitle,
  amountCents,
  isVoided,
  onPress,
}: AmountRowProps): ReactElement {
  const { formatSignedMoney } = useFormatters();
  const amount = formatSignedMoney(amountCents);

  return (
    <ListRow
      aria-label={`${title}, ${amount}, ${subtitle}`}
      leading={<TransactionIcon type={type} emoji={emoji} />}
      title={title}
      titleTone={isVoided ? 'muted' : 'neutral'}
      subtitle={subtitle}
      trailing={
        <Text
          variant="strong"
          tone={getAmountTone(amountCents, isVoided)}
          tabular
          style={{ textDecorationLine: isVoided ? 'line-through' : 'none' }}
        >
          {amount}
        </Text>
      }
      onPress={onPress}
    />
  );
}
