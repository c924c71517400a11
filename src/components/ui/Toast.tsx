import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';
import { tintBackgroundClasses, tintBorderClasses } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const toneIcons = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
} satisfies Record<string, IconName>;

interface ToastProps {
  message: string;
  tone?: keyof typeof toneIcons;
}

/** The caller positions the toast and removes it. */
export function Toast({ message, tone = 'success' }: ToastProps): ReactElement {
  useAnnouncement(message);

  return (
    <Animated.View entering={FadeIn.duration(motion.fadeDurationMs)} style={{ maxWidth: '100%' }}>
      <View
        aria-live="polite"
        className={cx(
          'min-h-control flex-row items-center gap-2.5 rounded-button border px-4 py-3',
          tintBackgroundClasses[tone],
          tintBorderClasses[tone],
        )}
      >
        <Icon name={toneIcons[tone]} tone={tone} />
        <Text role={tone === 'danger' ? 'alert' : 'status'} weight="bold" className="shrink">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}
