import { cx } from 'class-variance-authority';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { applyOpacity } from '@/theme/colors';

import type { ProfileGrid } from './useProfileGrid';

interface ProfileTileProps {
  avatar: ReactNode;
  title: string;
  subtitle: string;
  /** Tints the top of the tile. */
  color?: string;
  grid: ProfileGrid;
  onPress: () => void;
}

export function ProfileTile({ avatar, title, subtitle, color, grid, onPress }: ProfileTileProps): ReactElement {
  return (
    <View className="p-1.5" style={{ width: `${Math.floor(100 / grid.columnCount)}%` }}>
      <PressableScale
        aria-label={`${title}, ${subtitle}`}
        onPress={onPress}
        className={cx(
          'grow items-center overflow-hidden rounded-hero border border-border bg-card',
          grid.isCompact ? 'px-2 py-2.5' : 'px-3 py-5',
        )}
      >
        {color !== undefined && (
          <LinearGradient
            colors={[applyOpacity(color, 0.14), applyOpacity(color, 0)]}
            locations={[0, 0.75]}
            style={StyleSheet.absoluteFill}
          />
        )}
        {avatar}
        <Text
          variant={grid.isCompact ? 'strong' : 'heading'}
          role="none"
          numberOfLines={3}
          className={cx('max-w-full text-center', grid.isCompact ? 'mt-1' : 'mt-3')}
        >
          {title}
        </Text>
        <Text variant="caption" tone="muted" tabular className="max-w-full text-center">
          {subtitle}
        </Text>
      </PressableScale>
    </View>
  );
}
