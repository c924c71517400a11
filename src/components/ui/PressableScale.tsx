import { NavigationContext } from '@react-navigation/native';
import { cx } from 'class-variance-authority';
import { type ReactElement, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { UserInputContext } from './UserInputContext';

export interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  /** NativeWind drops a style function on phones, so only static styles are accepted. */
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It dims when pressed or disabled, and shrinks on press unless Reduce Motion is on. */
export function PressableScale({
  role = 'button',
  disabled,
  className,
  onPress,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  // NativeWind's motion-safe variant never matches on phones.
  const isMotionReduced = useReducedMotion();
  const reportInput = useContext(UserInputContext);
  const navigation = useContext(NavigationContext);

  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={cx(
        'active:opacity-80',
        !isMotionReduced && 'active:scale-pressed',
        disabled && 'opacity-40',
        className,
      )}
      onPress={(event) => {
        // A route still receives touches while it loses focus, so a double tap would navigate twice.
        if (navigation && !navigation.isFocused()) {
          return;
        }

        reportInput?.();
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
