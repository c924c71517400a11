import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { applyOpacity } from '@/theme/colors';

interface ProfileTileProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  /** Tints the top of the tile. */
  color?: string;
  columnCount: number;
  onPress: () => void;
}

export function ProfileTile({ picture, title, subtitle, color, columnCount, onPress }: ProfileTileProps): ReactElement {
  return (
    <View className="p-1.5" style={{ width: `${Math.floor(100 / columnCount)}%` }}>
      <PressableScale
        aria-label={`${title}, ${subtitle}`}
        onPress={onPress}
        className="grow items-center overflow-hidden rounded-hero border border-border bg-card px-2 py-5"
      >
        {color !== undefined && (
          <LinearGradient
            colors={[applyOpacity(color, 0.14), applyOpacity(color, 0)]}
            locations={[0, 0.75]}
            style={StyleSheet.absoluteFill}
          />
        )}
        {picture}
        <Text variant="heading" role="none" numberOfLines={2} className="mt-3 max-w-full text-center">
          {title}
        </Text>
        <Text variant="caption" tone="muted" tabular className="max-w-full text-center">
          {subtitle}
        </Text>
      </PressableScale>
    </View>
  );
}
