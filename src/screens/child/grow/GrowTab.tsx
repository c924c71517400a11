import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { canDoubleBalance, countDoublingDays, findNoInterestReason } from '@/domain/projection';
import { useAllowanceLabel } from '@/hooks/useAllowanceLabel';
import { useFormatters } from '@/hooks/useFormatters';
import type { SavingsOverview } from '@/services/savings';

import { CompactSavingsCard } from '../CompactSavingsCard';
import { ProjectionCard } from './ProjectionCard';

export function GrowTab({ overview }: { overview: SavingsOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatRate } = useFormatters();
  const { child } = overview;
  const allowanceLabel = useAllowanceLabel(child);
  const [includesAllowance, setIncludesAllowance] = useState(false);
  const noInterestReason = findNoInterestReason(child);
  const canIncludeAllowance = allowanceLabel !== null && noInterestReason !== 'maximumBalance';
  const doublingDays = canDoubleBalance(child.balanceCents) ? countDoublingDays(child.annualRateBasisPoints) : null;

  return (
    <ScrollView contentContainerClassName="gap-3 px-gutter pb-4">
      <CompactSavingsCard overview={overview} />
      {noInterestReason === null || includesAllowance ? (
        <ProjectionCard child={child} includesAllowance={includesAllowance} />
      ) : (
        <Card padded={false} className="py-1">
          <EmptyState
            compact
            title={t(`grow.${noInterestReason}.title`)}
            message={t(`grow.${noInterestReason}.message`, { rate: formatRate(child.annualRateBasisPoints) })}
          />
        </Card>
      )}
      <ListCard>
        {canIncludeAllowance && (
          <ToggleRow
            leading={<IconTile icon="calendar" tint="info" />}
            title={t('grow.includeAllowance')}
            subtitle={allowanceLabel}
            value={includesAllowance}
            onChange={setIncludesAllowance}
          />
        )}
        <ListRow
          leading={<IconTile icon="bulb" />}
          title={
            doublingDays === null
              ? t('grow.moneyCanGrow')
              : t('grow.doubles', { duration: formatDuration(doublingDays) })
          }
          subtitle={t('grow.explainerLink')}
          chevron
          onPress={() => navigation.navigate('InterestExplainer', { childId: child.id })}
        />
      </ListCard>
    </ScrollView>
  );
}
