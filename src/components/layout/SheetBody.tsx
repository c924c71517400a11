import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Space above a focused input that keeps its label visible. */
const INPUT_TOP_OFFSET = 28;

type SheetBodyProps = Pick<ScrollViewProps, 'children' | 'onLayout' | 'onContentSizeChange'>;

/** The scrolling part of a `BottomSheet`. The keyboard shrinks it, so it then scrolls to the focused input. */
export function SheetBody({ children, ...scrollViewProps }: SheetBodyProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) {
        return;
      }

      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - INPUT_TOP_OFFSET, 0) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    >
      <View ref={contentRef} className="gap-3 px-sheet-gutter pb-3">
        {children}
      </View>
    </ScrollView>
  );
}
