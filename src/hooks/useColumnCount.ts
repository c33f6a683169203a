import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_FONT_SCALE } from '@/theme/tokens';

/** Returns how many columns fit between the gutters; `minColumnWidth` grows with the font scale. */
export function useColumnCount(minColumnWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = minColumnWidth * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return Math.max(1, Math.floor((width - 2 * GUTTER) / columnWidth));
}

const MIN_HALF_CONTENT_WIDTH = 160;

/** True on a phone narrower than 360 points, or where large text leaves as little room. */
export function useIsNarrowLayout(): boolean {
  return useColumnCount(MIN_HALF_CONTENT_WIDTH) < 2;
}
