import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

/** The width and height of the coordinate system of `SYMBOL_PATHS`. */
const BASE_SIZE = 24;
const SYMBOL_PATHS = {
  checked: 'M7.6 12.3l3 3 5.8-6.2',
  reaction: 'M12 7.2v5.6M12 16.7v.1',
};

interface StatusBadgeProps {
  status: keyof typeof SYMBOL_PATHS;
  size: number;
}

/** A check or an exclamation mark, so that a status does not depend on color alone. */
export function StatusBadge({ status, size }: StatusBadgeProps): ReactElement {
  return (
    <Svg width={size} height={size}>
      <StatusBadgeShape status={status} size={size} offset={0} />
    </Svg>
  );
}

/** Draws the badge in an enclosing `Svg`, at `offset` from its top and from its left edge. */
export function StatusBadgeShape({
  status,
  size,
  offset,
}: StatusBadgeProps & { offset: number }): ReactElement {
  const theme = useTheme();
  return (
    <G
      transform={`translate(${offset} ${offset}) scale(${size / BASE_SIZE})`}
      stroke={theme.colors.surface}
    >
      <Circle cx={12} cy={12} r={11} fill={theme.status[status].fill} strokeWidth={1.8} />
      <Path
        d={SYMBOL_PATHS[status]}
        fill="none"
        strokeWidth={2.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
