import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  isOverflowing: boolean;
  /** Spread these onto the scroll view. */
  measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    isOverflowing: Math.round(contentHeight) > Math.round(viewportHeight),
    measurementProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
