import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/Backdrop';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { CONTENT_MAX_WIDTH } from '@/theme/tokens';

import { DialogHost } from './DialogHost';
import { SheetBody } from './SheetBody';
import { SheetDismissContext } from './SheetDismissContext';
import { useScrollOverflow } from './useScrollOverflow';
import { useSheetTransition } from './useSheetTransition';

/** The handle and the header. While the body scrolls, a drag can start only here. */
const HEADER_DRAG_AREA = { top: 0, height: 72 };

const styles = StyleSheet.create({
  root: { flex: 1 },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: { flexShrink: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, marginTop: 8 },
});

interface BottomSheetProps {
  /** A `SheetHeader`, pinned above the body. */
  header?: ReactNode;
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** A `ConfirmDialog` while one is open, otherwise a falsy value. */
  dialog?: ReactNode;
  children: ReactNode;
}

/** The root of a route with `presentation: 'transparentModal'`. */
export function BottomSheet({ header, footer, dialog, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sheetStyle, backdropStyle, dragGesture, dismissSheet } = useSheetTransition();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // Above the keyboard of a short window, the header and the footer would leave no room for the focused input.
  const isBodyOnly = useIsShortWindow() && isKeyboardVisible;

  return (
    // On Android, gestures in a modal route need their own root view.
    <GestureHandlerRootView style={styles.root}>
      <SheetDismissContext.Provider value={dismissSheet}>
        <DialogHost dialog={dialog}>
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the home bar, so the sheet's bottom inset may go behind it.
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.container, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
          >
            <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
              <Backdrop onPress={dismissSheet} />
            </Animated.View>
            <GestureDetector gesture={dragGesture.hitSlop(isOverflowing ? HEADER_DRAG_AREA : 0)}>
              <Animated.View style={[styles.sheet, sheetStyle]}>
                <View
                  role="dialog"
                  aria-modal
                  aria-label={t('common.sheet')}
                  onAccessibilityEscape={dismissSheet}
                  className="shrink overflow-hidden rounded-t-sheet bg-card"
                  style={{ paddingBottom: insets.bottom }}
                >
                  <View className="my-2.5 h-1 w-9 self-center rounded-full bg-muted/30" />
                  {header && !isBodyOnly ? <View className="px-sheet-gutter pb-2">{header}</View> : null}
                  <SheetBody {...measurementProps}>{children}</SheetBody>
                  {footer && !isBodyOnly ? <View className="gap-1 px-sheet-gutter pb-3 pt-1">{footer}</View> : null}
                </View>
              </Animated.View>
            </GestureDetector>
          </KeyboardAvoidingView>
        </DialogHost>
      </SheetDismissContext.Provider>
    </GestureHandlerRootView>
  );
}
