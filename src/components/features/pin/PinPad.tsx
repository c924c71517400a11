import { cx } from 'class-variance-authority';
import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Keypad, type KeypadKey } from '@/components/ui/Keypad';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';

import { PinDots } from './PinDots';

/** Below this window height, the icon is omitted so that the whole keypad stays visible. */
const MIN_HEIGHT_FOR_ICON = 800;

interface PinPadProps {
  title: string;
  message: string;
  /** Replaces `message`. */
  error?: string;
  pin: string;
  dotCount: number;
  /** Each increase shakes the dots and plays the error haptic. */
  rejectionCount: number;
  isLocked?: boolean;
  /** Disables the keypad while the PIN is being stored. */
  isPending?: boolean;
  onChange: (pin: string) => void;
}

export function PinPad({
  title,
  message,
  error,
  pin,
  dotCount,
  rejectionCount,
  isLocked = false,
  isPending = false,
  onChange,
}: PinPadProps): ReactElement {
  const { haptics } = useRuntime();
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;

  useAnnouncement(error ?? title);
  useEffect(() => {
    if (rejectionCount > 0) {
      haptics.playPattern('error');
    }
  }, [haptics, rejectionCount]);

  function handleKeyPress(key: KeypadKey): void {
    haptics.playPattern('tap');
    onChange(key === 'backspace' ? pin.slice(0, -1) : pin + key);
  }

  return (
    <View className={cx('grow items-center justify-center', hasIcon ? 'gap-6' : 'gap-4')}>
      <View className="items-center gap-1">
        {hasIcon && (
          <View className="pb-3">
            <IconTile
              icon={isLocked ? 'hourglass' : 'lock-closed'}
              tint={isLocked ? 'danger' : 'primary'}
              shape="circle"
              size={72}
            />
          </View>
        )}
        <Text variant="title" className="text-center">
          {title}
        </Text>
        <Text role={error ? 'alert' : undefined} tone={error ? 'danger' : 'muted'} className="max-w-sm text-center">
          {error ?? message}
        </Text>
      </View>
      <PinDots dotCount={dotCount} filledCount={pin.length} rejectionCount={rejectionCount} />
      <Keypad variant="round" disabled={isLocked || isPending} onKeyPress={handleKeyPress} />
    </View>
  );
}
