import { cx } from 'class-variance-authority';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollInsetContext } from '@/components/ui/ScrollInsetContext';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { spacing } from '@/theme/tokens';

import { DialogHost } from './DialogHost';
import { useScrollOverflow } from './useScrollOverflow';

const COLUMN_CLASSES = 'w-full max-w-content self-center';

/** Space below the caret that keeps a focused field's hint or error visible. */
const CARET_BOTTOM_OFFSET = 56;

interface ScreenProps {
  header?: ReactNode;
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Docked on a full-width card surface that extends under the home bar. */
  tabBar?: ReactNode;
  /** A `ConfirmDialog` while one is open, otherwise a falsy value. */
  dialog?: ReactNode;
  /**
   * A scrolling body has the gutter and a 12-point gap. Pass `false` for a body with neither, and give its list
   * `useListContentStyle()` so that the scroll indicator stays at the screen edge.
   */
  scrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, tabBar, dialog, scrollable = true, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const scrollInset = footer || tabBar ? 0 : insets.bottom;
  // A short window has room only for the focused input, so its footer stays behind the keyboard.
  const isShortWindow = useIsShortWindow();
  const caretOffset = isShortWindow ? spacing.gutter : (footer ? footerHeight : 0) + CARET_BOTTOM_OFFSET;

  return (
    <DialogHost dialog={dialog}>
      <View
        className="flex-1 bg-background"
        style={{ ...sideInsets, paddingTop: insets.top, paddingBottom: footer ? insets.bottom : 0 }}
      >
        <View className={COLUMN_CLASSES}>{header}</View>
        {scrollable ? (
          <KeyboardAwareScrollView
            {...measurementProps}
            tabIndex={0}
            bottomOffset={caretOffset}
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: scrollInset }}
          >
            <View className={cx(COLUMN_CLASSES, 'grow gap-3 px-gutter pb-4')}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <ScrollInsetContext.Provider value={scrollInset}>
            <View className={cx(COLUMN_CLASSES, 'flex-1')}>{children}</View>
          </ScrollInsetContext.Provider>
        )}
        {footer ? (
          <KeyboardStickyView enabled={!isShortWindow} offset={{ opened: insets.bottom }}>
            <View
              className={cx(
                COLUMN_CLASSES,
                'gap-1 border-t bg-background px-gutter pb-3 pt-2',
                isOverflowing ? 'border-muted/20' : 'border-background',
              )}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
      {tabBar ? (
        <View className="border-t border-border bg-card" style={{ ...sideInsets, paddingBottom: insets.bottom }}>
          <View className={COLUMN_CLASSES}>{tabBar}</View>
        </View>
      ) : null}
    </DialogHost>
  );
}
