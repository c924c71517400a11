import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

export interface SectionHeaderProps {
  title: string;
  action?: { label: string; icon: IconName; onPress: () => void; 'aria-label'?: string };
}

/** A section label with an optional link at its right edge. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-touch flex-row items-end justify-between gap-2">
      <SectionLabel className="shrink pb-2 pt-4">{title}</SectionLabel>
      {action && (
        <PressableScale
          aria-label={action['aria-label'] ?? action.label}
          onPress={action.onPress}
          className="min-h-touch flex-row items-center gap-1 px-1 pb-2 pt-[18px]"
        >
          <Icon name={action.icon} size={16} tone="primary" />
          <Text variant="caption" weight="bold" tone="primary" maxFontSizeMultiplier={1.6}>
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}
