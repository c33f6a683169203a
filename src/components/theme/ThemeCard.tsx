import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FoodCircle } from '@/components/food/FoodImage';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/CheckMark';
import { Circle } from '@/components/ui/Circle';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { PressableScale } from '@/components/ui/PressableScale';
import { Column, Row } from '@/components/ui/Stack';
import type { ThemeId } from '@/domain/themeOptions';
import { useLayoutClass } from '@/hooks/useLayout';
import { createTheme } from '@/theme/theme';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';
import { ThemeContext, useTheme } from '@/theme/useTheme';

const THEME_FOOD_IDS: Record<ThemeId, string> = {
  sweetPea: 'pea',
  mango: 'mango',
  blueberry: 'blueberry',
  strawberry: 'strawberry',
  plum: 'plum',
};

/** A radio button that is drawn in the theme that it selects. */
export function ThemeCard({
  themeId,
  onSelect,
}: {
  themeId: ThemeId;
  onSelect: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { id: activeThemeId, colorScheme } = useTheme();
  const theme = useMemo(() => createTheme(themeId, colorScheme), [themeId, colorScheme]);
  const { onPrimaryMuted, primary, accent, primaryMuted, surface } = theme.colors;
  const imageSize = useLayoutClass() === 'regular' ? 68 : 56;
  const isSelected = themeId === activeThemeId;
  const name = t(`theme.name.${themeId}`);

  return (
    <ThemeContext value={theme}>
      <PressableScale role="radio" aria-label={name} aria-checked={isSelected} onPress={onSelect}>
        <HeroGradient style={styles.card}>
          <FoodCircle foodId={THEME_FOOD_IDS[themeId]} size={imageSize} color={surface} />
          <Column fill gap="xs">
            <AppText variant="section" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
              {name}
            </AppText>
            <Row gap="xs">
              {[onPrimaryMuted, primary, accent, primaryMuted].map((color) => (
                <Circle
                  key={color}
                  size={24}
                  color={color}
                  style={[styles.swatch, { borderColor: surface }]}
                />
              ))}
            </Row>
          </Column>
          <CheckMark isChecked={isSelected} />
        </HeroGradient>
        {isSelected && (
          <View
            style={[StyleSheet.absoluteFill, styles.selectedOutline, { borderColor: primary }]}
          />
        )}
      </PressableScale>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  swatch: { borderWidth: 2 },
  selectedOutline: { borderRadius: RADIUS.hero, borderWidth: 2.5 },
});
