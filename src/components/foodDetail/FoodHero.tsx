import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AllergenBadge } from '@/components/food/AllergenBadge';
import { FoodStatusRing } from '@/components/food/FoodStatusRing';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { getFood, getFoodName } from '@/domain/atlas';
import type { FoodStatus } from '@/domain/foodStatus';
import { formatMinAge } from '@/i18n/formatters';
import { GUTTER, HEADER_MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** Continues the color of the screen's header, which is the first color of `heroGradient`. */
export function FoodHero({
  foodId,
  foodStatus,
}: {
  foodId: string;
  foodStatus: FoodStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { heroGradient } = useTheme().colors;
  const food = getFood(foodId);
  return (
    <View style={styles.bleed}>
      <View style={[styles.overscrollFill, { backgroundColor: heroGradient[0] }]} />
      <LinearGradient colors={heroGradient} style={styles.hero}>
        <FoodStatusRing isHero foodId={foodId} foodStatus={foodStatus} size={148} />
        <AppText
          role="heading"
          variant="title"
          align="center"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {getFoodName(foodId)}
        </AppText>
        {food ? (
          <Row wrap style={styles.tags}>
            <Tag variant="onHero" label={t(`food.category.${food.category}`)} />
            <Tag variant="onHero" label={formatMinAge(food, 'long')} />
            <AllergenBadge variant="onHero" level={food.allergenLevel} />
          </Row>
        ) : (
          <Tag variant="onHero" label={t('food.notInAtlas')} />
        )}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -GUTTER },
  // Covers the gap that opens when iOS lets the list bounce below its top.
  overscrollFill: { position: 'absolute', bottom: '100%', width: '100%', height: 1000 },
  hero: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  tags: { justifyContent: 'center', gap: 6 },
});
