import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Pass `onLayout` to a view. `width` is 0 until its first layout. */
export function useMeasuredWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
