import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { canTransitionClaim } from '@/domain/claims';
import { useRuntime } from '@/hooks/useRuntime';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listChildClaims } from '@/services/claims';

const TABS = [
  { tab: 'chores', icon: 'sparkles' },
  { tab: 'work', icon: 'clipboard' },
  { tab: 'money', icon: 'wallet' },
  { tab: 'grow', icon: 'trending-up' },
] as const;

export type ChildTab = (typeof TABS)[number]['tab'];

interface ChildTabBarProps {
  childId: string;
  selectedTab: ChildTab;
  onSelect: (tab: ChildTab) => void;
}

export function ChildTabBar({ childId, selectedTab, onSelect }: ChildTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const claims = useServiceQuery(listChildClaims, childId);
  const uninvoicedCount = claims.filter((claim) => canTransitionClaim(claim.state, 'invoiced', 'child')).length;

  function selectTab(tab: ChildTab): void {
    haptics.playPattern('selection');
    onSelect(tab);
  }

  return (
    <View role="tablist" className="flex-row gap-1 px-3 py-2">
      {TABS.map(({ tab, icon }) => {
        const isSelected = tab === selectedTab;
        const tone = isSelected ? 'primary' : 'muted';
        const label = t(`childHome.tabs.${tab}`);
        const hasBadge = tab === 'work' && uninvoicedCount > 0;
        return (
          <PressableScale
            key={tab}
            role="tab"
            aria-label={hasBadge ? t('childHome.tabWithCount', { label, count: uninvoicedCount }) : label}
            aria-selected={isSelected}
            className={cx('flex-1 items-center rounded-button py-1.5', isSelected ? 'bg-primary-tint' : 'bg-card')}
            onPress={() => selectTab(tab)}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text variant="caption" weight="bold" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.25}>
              {label}
            </Text>
            {hasBadge && <CountBadge count={uninvoicedCount} className="absolute left-1/2 top-0.5 ml-2" />}
          </PressableScale>
        );
      })}
    </View>
  );
}
