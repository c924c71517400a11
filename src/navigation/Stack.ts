import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { motion } from '@/theme/tokens';

import type { RouteParams } from './types';

export const Stack = createNativeStackNavigator<RouteParams>();

/** For routes that render a `BottomSheet`. The native `formSheet` presentation has keyboard faults. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: motion.fadeDurationMs,
};
