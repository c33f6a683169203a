import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayoutClass } from '@/hooks/useLayout';
import { HEADER_MAX_FONT_SCALE, SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { ILLUSTRATION_IMAGES } from '@assets/images';

import { AppText } from './AppText';
import { Artwork } from './Artwork';
import { Circle } from './Circle';
import { HeroGradient } from './HeroGradient';
import { MediaBlock } from './MediaBlock';

export const HERO_ARTWORK_SIZE = 56;
export const HERO_DISC_SIZE = 72;

interface HeroCardProps {
  artwork: ReactNode;
  title: string;
  subtitle: string;
}

/** Names the subject of a screen, beside its picture. */
export function HeroCard({ artwork, title, subtitle }: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  const titleVariant = useLayoutClass() === 'narrow' ? 'button' : 'section';
  return (
    <HeroGradient style={styles.card}>
      <MediaBlock
        gap="lg"
        media={
          <Circle size={HERO_DISC_SIZE} color={colors.surface}>
            {artwork}
          </Circle>
        }
      >
        <AppText variant={titleVariant} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </MediaBlock>
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
});

interface IllustratedHeroCardProps extends Omit<HeroCardProps, 'artwork'> {
  illustration: keyof typeof ILLUSTRATION_IMAGES;
}

export function IllustratedHeroCard({
  illustration,
  ...textProps
}: IllustratedHeroCardProps): ReactElement {
  return (
    <HeroCard
      artwork={<Artwork source={ILLUSTRATION_IMAGES[illustration]} size={HERO_ARTWORK_SIZE} />}
      {...textProps}
    />
  );
}
