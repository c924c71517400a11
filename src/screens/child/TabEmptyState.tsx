import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

/** An empty state that fits between the savings card and the tab bar. */
export function TabEmptyState(props: Omit<ComponentProps<typeof EmptyState>, 'compact'>): ReactElement {
  const { height } = useWindowDimensions();
  return <EmptyState compact={height < MIN_FULL_SIZE_WINDOW_HEIGHT} {...props} />;
}
