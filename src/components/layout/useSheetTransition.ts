import { useNavigation, usePreventRemoveContext, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/theme/tokens';

const DRAG_ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 120;
/** In points per second. */
const DISMISS_VELOCITY = 900;

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface SheetTransition {
  sheetStyle: AnimatedViewStyle;
  backdropStyle: AnimatedViewStyle;
  dragGesture: PanGesture;
  dismissSheet: () => void;
}

export function useSheetTransition(): SheetTransition {
  const navigation = useNavigation();
  const route = useRoute();
  const { preventedRoutes } = usePreventRemoveContext();
  const { height: windowHeight } = useWindowDimensions();
  const translateY = useSharedValue(windowHeight);

  useEffect(() => {
    translateY.set(withSpring(0, motion.sheetSpring));
  }, [translateY]);

  function removeRoute(): void {
    // Another action can remove the route during the exit animation.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function dismissSheet(): void {
    if (preventedRoutes[route.key]?.preventRemove) {
      // The sheet stays open; goBack only invokes the route's usePreventRemove callback.
      translateY.set(withSpring(0, motion.sheetSpring));
      navigation.goBack();
      return;
    }

    Keyboard.dismiss();
    translateY.set(
      withTiming(windowHeight, { duration: motion.fadeDurationMs }, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(removeRoute);
        }
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      translateY.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
        scheduleOnRN(dismissSheet);
      } else {
        translateY.set(withSpring(0, motion.sheetSpring));
      }
    });

  const sheetStyle = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: translateY.get() }] }));
  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: 1 - translateY.get() / windowHeight }));

  return { sheetStyle, backdropStyle, dragGesture, dismissSheet };
}
