import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildAvatar } from '@/components/features/ChildAvatar';
import { Screen } from '@/components/layout/Screen';
import { IconTile } from '@/components/ui/IconTile';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useParentSession } from '@/hooks/useParentSession';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/types';
import { listChildren } from '@/services/children';
import { getFamily } from '@/services/family';
import { getReviewQueue } from '@/services/review';

import { ProfileTile } from './ProfileTile';
import { useProfileGrid } from './useProfileGrid';

export function ProfilePickerScreen({ navigation }: ScreenProps<'ProfilePicker'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { endSession } = useParentSession();
  const family = useServiceQuery(getFamily);
  const children = useServiceQuery(listChildren);
  const reviewCount = useServiceQuery(getReviewQueue).itemCount;
  const grid = useProfileGrid(children.length + 1);
  const iconSize = grid.isCompact ? 44 : 88;

  useFocusEffect(endSession);

  return (
    <Screen>
      <View className="flex-row items-center justify-center gap-1.5 pt-3">
        <Mascot size={36} />
        <Text variant="heading">{t('common.appName')}</Text>
      </View>
      <View className="grow justify-center gap-5 pb-12">
        <View className="gap-1">
          <Text variant="largeTitle" className="text-center">
            {t('profiles.title')}
          </Text>
          <Text tone="muted" className="text-center">
            {family.name}
          </Text>
        </View>
        <View className="-m-1.5 flex-row flex-wrap justify-center">
          {children.map((child) => (
            <ProfileTile
              key={child.id}
              avatar={<ChildAvatar child={child} size={grid.isCompact ? 'medium' : 'large'} />}
              title={child.name}
              subtitle={formatMoney(child.balanceCents)}
              color={child.color}
              grid={grid}
              onPress={() => navigation.navigate('ChildHome', { childId: child.id })}
            />
          ))}
          {children.length === 0 && (
            <ProfileTile
              avatar={<IconTile icon="person-add" tint="success" shape="circle" size={iconSize} />}
              title={t('profiles.addFirstChild')}
              subtitle={t('profiles.needsPin')}
              grid={grid}
              onPress={() => navigation.navigate('PinPrompt', { nextRoute: 'AddChild' })}
            />
          )}
          <ProfileTile
            avatar={<IconTile icon="lock-closed" shape="circle" size={iconSize} />}
            title={t('profiles.parent')}
            subtitle={reviewCount > 0 ? t('profiles.reviewCount', { count: reviewCount }) : t('profiles.needsPin')}
            grid={grid}
            onPress={() => navigation.navigate('PinPrompt', { nextRoute: 'ParentDashboard' })}
          />
        </View>
      </View>
    </Screen>
  );
}
