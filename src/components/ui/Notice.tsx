import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { tintBackgroundClasses, type Tint } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tint, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  danger: 'alert-circle',
  primary: 'bulb',
};

interface NoticeProps {
  message: string;
  /** `danger` has the alert role and is announced to screen readers. */
  tint?: Tint;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  className?: string;
}

export function Notice({
  message,
  tint = 'info',
  icon = DEFAULT_ICONS[tint],
  action,
  onDismiss,
  className,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const isAlert = tint === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      className={cx('flex-row items-start gap-2.5 rounded-tile px-3.5 py-3', tintBackgroundClasses[tint], className)}
    >
      <Icon name={icon} size={20} tone={tint} />
      <View className="flex-1">
        <Text role={isAlert ? 'alert' : undefined} tone={tint}>
          {message}
        </Text>
        {action && (
          <PressableScale
            aria-label={action.label}
            onPress={action.onPress}
            className="-mb-2.5 min-h-touch flex-row items-center gap-1 self-start"
          >
            <Text weight="bold" tone={tint} className="shrink">
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={16} tone={tint} />
          </PressableScale>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.dismiss')}
          onPress={onDismiss}
          className="-my-3 -mr-3"
        />
      )}
    </View>
  );
}
