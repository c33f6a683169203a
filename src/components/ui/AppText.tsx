import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { resolveColor, type ColorToken } from '@/theme/theme';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: resolveColor(theme, color), textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
