import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Artwork } from '@/components/ui/Artwork';
import { ListRow } from '@/components/ui/ListRow';
import type { AchievementId } from '@/domain/achievements';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatList, joinDetails } from '@/i18n/formatters';
import { selectBabies } from '@/store/selectors';
import { celebrationEnded } from '@/store/sessionSlice';
import { RADIUS, SPACING, SPRING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';
import { BADGE_IMAGES } from '@assets/images';

const CELEBRATION_DURATION_MS = 3200;

/** One banner for all newly unlocked achievements. Touches pass through it. */
export function CelebrationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const babies = useAppSelector(selectBabies);
  const celebrations = useAppSelector((state) => state.session.pendingCelebrations);
  const hasWriteFailed = useAppSelector((state) => state.session.hasWriteFailed);

  useEffect(() => {
    if (celebrations.length === 0) return undefined;
    const timer = setTimeout(() => dispatch(celebrationEnded()), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [celebrations, dispatch]);

  const achievementIds = [...new Set(celebrations.map(({ achievementId }) => achievementId))];
  // The write failure banner occupies the same position and takes precedence.
  if (!achievementIds[0] || hasWriteFailed) return null;

  const names = babies
    .filter((baby) => celebrations.some(({ babyId }) => babyId === baby.id))
    .map((baby) => baby.name);
  return (
    <AnimatedBanner
      achievementId={achievementIds[0]}
      title={t('achievements.celebration', {
        count: achievementIds.length,
        names: formatList(names),
      })}
      subtitle={joinDetails(...achievementIds.map((id) => t(`achievements.name.${id}`)))}
    />
  );
}

interface AnimatedBannerProps {
  achievementId: AchievementId;
  title: string;
  subtitle: string;
}

function AnimatedBanner({ achievementId, title, subtitle }: AnimatedBannerProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const scale = useSharedValue(0.6);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, SPRING)), [scale]);
  useAnnouncement(`${title} ${subtitle}`);

  return (
    <View style={[styles.overlay, { top: Math.max(top - SPACING.xs, SPACING.xs) }]}>
      <Animated.View style={[styles.banner, scaleStyle]}>
        <ListRow
          leading={<Artwork source={BADGE_IMAGES[achievementId]} size={36} />}
          title={title}
          titleColor="accent"
          subtitle={subtitle}
          subtitleColor="onTabBar"
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, effects }) => ({
  overlay: { position: 'absolute', right: SPACING.lg, left: SPACING.lg, pointerEvents: 'none' },
  banner: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.tabBar,
    boxShadow: effects.floatingShadow,
  },
}));
