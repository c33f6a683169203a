import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_FONT_SCALE } from '@/theme/tokens';

const MIN_REGULAR_WIDTH = 320;
const MIN_NARROW_WIDTH = 230;

/** 'narrow' is a small phone or enlarged text. 'stacked' has no room for a picture beside text. */
type LayoutClass = 'regular' | 'narrow' | 'stacked';

/** Returns the width between the gutters, divided by the font scale. */
function useScaledContentWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return (width - 2 * GUTTER) / Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}

/** Returns how many columns fit. `minColumnWidth` applies at the default font scale. */
export function useColumnCount(minColumnWidth: number): number {
  return Math.max(1, Math.floor(useScaledContentWidth() / minColumnWidth));
}

export function useLayoutClass(): LayoutClass {
  const width = useScaledContentWidth();
  if (width >= MIN_REGULAR_WIDTH) return 'regular';
  return width >= MIN_NARROW_WIDTH ? 'narrow' : 'stacked';
}
