import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, spacing } from '@/theme/tokens';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Notice } from './Notice';
import { Text } from './Text';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useAnnouncement } from './useAnnouncement';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  /** Translated text for a confirmation that failed. */
  error?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Pass it as the `dialog` of a `Screen` or `BottomSheet`. It avoids Modal because overlapping modals freeze iOS. */
export function ConfirmDialog({
  icon,
  title,
  message,
  error,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onCancel);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Animated.View entering={FadeIn.duration(motion.fadeDurationMs)} style={StyleSheet.absoluteFill}>
      <View
        className="flex-1 items-center justify-center px-sheet-gutter"
        style={{ paddingTop: insets.top + spacing.gutter, paddingBottom: insets.bottom + spacing.gutter }}
      >
        <Backdrop onPress={onCancel} />
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onCancel}
          className="w-full max-w-sm shrink overflow-hidden rounded-hero border border-border bg-card"
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 p-5"
          >
            <View className="items-center pt-1">
              <IconTile icon={icon} tint={destructive ? 'danger' : 'primary'} shape="circle" size={56} />
            </View>
            <View className="gap-1.5">
              <Text variant="heading" className="text-center">
                {title}
              </Text>
              <Text tone="muted" className="text-center">
                {message}
              </Text>
            </View>
            {error ? <Notice tint="danger" message={error} /> : null}
            <View className="gap-2 pt-1">
              <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
              <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Animated.View>
  );
}
