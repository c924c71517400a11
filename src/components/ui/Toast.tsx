import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { CONTENT_MAX_WIDTH, motion } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONE_STYLES = {
  success: { icon: 'checkmark', iconTone: 'onSuccess', badgeClass: 'bg-success' },
  danger: { icon: 'alert', iconTone: 'onDanger', badgeClass: 'bg-danger' },
} as const;

interface ToastProps {
  message: string;
  tone: keyof typeof TONE_STYLES;
}

/** Inverts the theme's colors to stand out over cards. The caller positions the toast and removes it. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const { icon, iconTone, badgeClass } = TONE_STYLES[tone];
  useAnnouncement(message);

  return (
    <Animated.View entering={FadeInDown.duration(motion.fadeDurationMs)} style={{ maxWidth: CONTENT_MAX_WIDTH }}>
      <View className="flex-row items-center gap-2.5 rounded-hero bg-foreground py-3 pl-3 pr-5">
        <View className={cx('rounded-full p-1', badgeClass)}>
          <Icon name={icon} size={16} tone={iconTone} />
        </View>
        <Text
          role={tone === 'danger' ? 'alert' : 'status'}
          weight="bold"
          tone="inverse"
          maxFontSizeMultiplier={2}
          className="shrink"
        >
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}
