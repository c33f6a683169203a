import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

const SYMBOL_PATHS = {
  checked: 'M7.6 12.3l3 3 5.8-6.2',
  reaction: 'M12 7.2v5.6M12 16.7v.1',
};

interface StatusBadgeProps {
  status: keyof typeof SYMBOL_PATHS;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A check or an exclamation mark, so that a status does not depend on color alone. */
export function StatusBadge({ status, size, style }: StatusBadgeProps): ReactElement {
  const theme = useTheme();
  const stroke = theme.colors.surface;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={style}>
      <Circle
        cx={12}
        cy={12}
        r={11}
        fill={theme.status[status].fill}
        stroke={stroke}
        strokeWidth={1.8}
      />
      <Path
        d={SYMBOL_PATHS[status]}
        fill="none"
        stroke={stroke}
        strokeWidth={2.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
