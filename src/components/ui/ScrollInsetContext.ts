import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

/** The height of the part of a `Screen` body that lies under the home bar. */
export const ScrollInsetContext = createContext(0);

/** Returns the `contentContainerStyle` of a list that fills a `Screen`: the gutter and the bottom inset. */
export function useListContentStyle(): ViewStyle {
  const scrollInset = useContext(ScrollInsetContext);
  return { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter + scrollInset };
}
