import { useWindowDimensions } from 'react-native';

import { CONTENT_MAX_WIDTH } from '@/theme/tokens';

const HEADING_HEIGHT = 170;
const REGULAR_ROW_HEIGHT = 195;

export interface ProfileGrid {
  columnCount: number;
  /** Shrinks the tiles when regular ones would push the last tile, Parent, out of the window. */
  isCompact: boolean;
}

export function useProfileGrid(tileCount: number): ProfileGrid {
  const { width, height } = useWindowDimensions();
  const columnCount = width >= CONTENT_MAX_WIDTH && tileCount > 4 ? 3 : 2;
  const rowCount = Math.ceil(tileCount / columnCount);

  return { columnCount, isCompact: HEADING_HEIGHT + rowCount * REGULAR_ROW_HEIGHT > height };
}
