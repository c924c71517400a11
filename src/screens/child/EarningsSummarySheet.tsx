import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '@/components/features/ledger/AmountRow';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { Figure } from '@/components/ui/Figure';
import { ListCard } from '@/components/ui/ListCard';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import type { EarningsTotal } from '@/domain/ledger';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/types';

function SourceRow({ source }: { source: EarningsTotal }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { type, amountCents, transactionCount: count } = source;

  if (type === 'interest' || count > 1) {
    return (
      <AmountRow
        type={type}
        title={t(`statement.sources.${type}`)}
        subtitle={type === 'interest' ? t('childHome.earnings.interest') : t('childHome.earnings.payments', { count })}
        amountCents={amountCents}
      />
    );
  }
  return (
    <AmountRow
      type={type}
      emoji={source.emoji}
      title={source.note || t(`ledger.types.${type}`)}
      subtitle={formatRelativeDate(source.occurredOn)}
      amountCents={amountCents}
    />
  );
}

export function EarningsSummarySheet({ navigation, route }: ScreenProps<'EarningsSummary'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const { formatSignedMoney } = useFormatters();
  const { totalCents, sources } = route.params.summary;

  useEffect(() => haptics.playPattern('success'), [haptics]);

  return (
    <BottomSheet footer={<Button label={t('childHome.earnings.dismiss')} onPress={() => navigation.goBack()} />}>
      <View className="items-center pt-2">
        <Mascot size={120} circled />
        <Text variant="heading" className="mt-3 text-center">
          {t('childHome.earnings.title')}
        </Text>
        <Figure tone="success">{formatSignedMoney(totalCents)}</Figure>
        <Confetti />
      </View>
      <ListCard>
        {sources.map((source) => (
          <SourceRow key={source.type} source={source} />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
