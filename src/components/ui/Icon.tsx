import type { ReactElement } from 'react';

import { resolveColor, type ColorToken } from '@/theme/theme';
import { useTheme } from '@/theme/useTheme';

import type { IconComponent } from './icons';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

const ICON_STYLE = { flexShrink: 0 };

/** A decorative icon. The control or text beside it supplies the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2.2,
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={resolveColor(theme, color)}
      strokeWidth={strokeWidth}
      style={ICON_STYLE}
    />
  );
}
