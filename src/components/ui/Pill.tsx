import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tintBackgroundClasses, type Tint } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface PillProps {
  label: string;
  tint?: Tint;
  icon?: IconName;
  /** `alert` announces the label to screen readers. */
  role?: 'alert';
  className?: string;
}

export function Pill({ label, tint = 'success', icon, role, className }: PillProps): ReactElement {
  const isAlert = role === 'alert';
  useAnnouncement(isAlert ? label : undefined);

  return (
    <View
      className={cx(
        'max-w-full flex-row items-center gap-1.5 rounded-tile px-2.5 py-1',
        tintBackgroundClasses[tint],
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} tone={tint} />}
      <Text role={role} variant="caption" weight="bold" tone={tint} tabular className="shrink">
        {label}
      </Text>
    </View>
  );
}
