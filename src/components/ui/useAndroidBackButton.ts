import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress`, if given, instead of navigating back while the component's route is focused. */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onPress !== undefined;

  // The newest subscription runs first, so a new `onPress` must not subscribe again ahead of an open dialog.
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
