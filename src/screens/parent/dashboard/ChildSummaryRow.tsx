import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildAvatar } from '@/components/features/ChildAvatar';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ChildSummary } from '@/domain/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { getSavingsOverview } from '@/services/savings';

const LINE_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-2';

export function ChildSummaryRow({ child }: { child: ChildSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatSignedMoney, formatDuration } = useFormatters();
  const { nextCent } = useServiceQuery(getSavingsOverview, child.id);
  const balance = formatMoney(child.balanceCents);
  const invoices = t('dashboard.invoiceCount', { count: child.pendingInvoiceCount });
  const interest = t('dashboard.interestToday', { amount: formatSignedMoney(child.todayInterestCents) });
  const nextCentLabel = nextCent
    ? t('dashboard.nextCent', {
        count: nextCent.dayCount,
        amount: formatMoney(1),
        duration: formatDuration(nextCent.dayCount),
      })
    : '';

  return (
    <PressableScale
      aria-label={[child.name, balance, invoices, interest, nextCentLabel].filter(Boolean).join(', ')}
      className="flex-row items-center gap-3 py-3 pl-3.5 pr-2.5"
      onPress={() => navigation.navigate('ChildDetail', { childId: child.id })}
    >
      <ChildAvatar child={child} />
      <View className="flex-1">
        <View className={LINE_CLASSES}>
          <Text variant="strong" className="max-w-full">
            {child.name}
          </Text>
          <Text variant="heading" tabular>
            {balance}
          </Text>
        </View>
        <View className={LINE_CLASSES}>
          <Text variant="caption" tone="muted">
            {invoices}
          </Text>
          <Text variant="caption" tone={child.todayInterestCents > 0 ? 'success' : 'muted'} className="shrink">
            {interest}
          </Text>
        </View>
        {nextCent && (
          <View aria-hidden className="flex-row items-center gap-2 pt-0.5">
            <ProgressBar label={nextCentLabel} progress={nextCent.progress} tone="success" className="min-w-8 flex-1" />
            <Text variant="caption" tone="success" className="shrink">
              {nextCentLabel}
            </Text>
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </PressableScale>
  );
}
