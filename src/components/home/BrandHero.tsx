import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { FoodImage } from '@/components/food/FoodImage';
import { Artwork } from '@/components/ui/Artwork';
import { Circle } from '@/components/ui/Circle';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { useTheme } from '@/theme/useTheme';
import { BRAND_MARK_IMAGE } from '@assets/images';

const MIN_HEIGHT = 112;
const MAX_HEIGHT_TO_WIDTH_RATIO = 0.6;
/** The approximate height of the rest of the first-run screen, which should fit without scrolling. */
const RESERVED_HEIGHT = 625;

/** `scale` is a fraction of the hero's height. */
const DECORATIONS: { foodId: string; scale: number; position: ViewStyle }[] = [
  { foodId: 'carrot', scale: 0.24, position: { top: '9%', left: '6%' } },
  { foodId: 'pea', scale: 0.16, position: { top: '39%', left: '17%' } },
  { foodId: 'avocado', scale: 0.27, position: { bottom: '9%', left: '6%' } },
  { foodId: 'blueberry', scale: 0.22, position: { top: '9%', right: '6%' } },
  { foodId: 'banana', scale: 0.17, position: { top: '39%', right: '16%' } },
  { foodId: 'strawberry', scale: 0.25, position: { bottom: '9%', right: '6%' } },
];

export function BrandHero(): ReactElement {
  const { effects } = useTheme();
  const windowSize = useWindowDimensions();
  const availableHeight = windowSize.height - RESERVED_HEIGHT;
  const height = Math.min(
    Math.max(availableHeight, MIN_HEIGHT),
    windowSize.width * MAX_HEIGHT_TO_WIDTH_RATIO,
  );
  return (
    <HeroGradient style={[styles.hero, { height }]}>
      {DECORATIONS.map(({ foodId, scale, position }) => (
        <View key={foodId} style={[styles.decoration, position]}>
          <FoodImage foodId={foodId} size={height * scale} />
        </View>
      ))}
      <Circle size={height * 0.62} color={effects.white}>
        <Artwork source={BRAND_MARK_IMAGE} size={height * 0.48} />
      </Circle>
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'center' },
  decoration: { position: 'absolute' },
});
