import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { RADIUS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function HeroGradient({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ borderRadius: RADIUS.hero }, style]}
    >
      {children}
    </LinearGradient>
  );
}
