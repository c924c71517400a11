import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { countDoublingDays } from '@/domain/projection';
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
  const doublingDays = countDoublingDays(child.annualRateBasisPoints);
  const isEarningInterest = child.balanceCents > 0 && child.annualRateBasisPoints > 0;
  const emptyStateKey = child.annualRateBasisPoints === 0 ? 'zeroRate' : 'zeroBalance';

  return (
    <ScrollView contentContainerClassName="gap-3 px-gutter pb-4">
      <CompactSavingsCard overview={overview} />
      {isEarningInterest || includesAllowance ? (
        <ProjectionCard child={child} includesAllowance={includesAllowance} />
      ) : (
        <Card>
          <EmptyState
            title={t(`grow.${emptyStateKey}.title`)}
            message={t(`grow.${emptyStateKey}.message`, { rate: formatRate(child.annualRateBasisPoints) })}
          />
        </Card>
      )}
      <ListCard>
        {allowanceLabel !== null && (
          <ListRow
            leading={<IconTile icon="calendar" tint="info" />}
            title={t('grow.includeAllowance')}
            subtitle={allowanceLabel}
            trailing={
              <Toggle label={t('grow.includeAllowance')} value={includesAllowance} onChange={setIncludesAllowance} />
            }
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
