import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FoodCircle } from '@/components/food/FoodImage';
import { StatusBadge } from '@/components/food/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RepeatIcon } from '@/components/ui/icons';
import { PressableListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Stack';
import type { Meal } from '@/domain/meals';
import { useLayoutClass } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { formatRelativeDate, joinDetails } from '@/i18n/formatters';
import { selectHasReactionFood } from '@/store/selectors';
import { CHIP_HIT_SLOP, FIXED_SHAPE_MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const IMAGE_COUNTS = { regular: 2, narrow: 1, stacked: 0 };
const IMAGE_BORDER_WIDTH = 2;
const IMAGE_SIZE = 40;
const IMAGE_OFFSET = 35;

interface MealRowProps {
  meal: Meal;
  onOpen: () => void;
  onRepeat: () => void;
}

export function MealRow({ meal, onOpen, onRepeat }: MealRowProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const imageCount = IMAGE_COUNTS[useLayoutClass()];
  const hasReactionFood = useAppSelector((state) => selectHasReactionFood(state, meal));

  const images = (
    <View style={[styles.images, { width: IMAGE_SIZE + (imageCount - 1) * IMAGE_OFFSET }]}>
      {meal.trials.slice(0, imageCount).map((trial) => (
        <View key={trial.id} style={styles.image}>
          <FoodCircle foodId={trial.foodId} size={IMAGE_SIZE} />
        </View>
      ))}
    </View>
  );

  return (
    <Row>
      <PressableListRow
        leading={imageCount > 0 && images}
        title={meal.name}
        subtitle={joinDetails(
          formatRelativeDate(meal.date, 'short', today),
          t(`trial.preference.${meal.trials[0].preference}`),
        )}
        trailing={null}
        onPress={onOpen}
        style={styles.summary}
      />
      {hasReactionFood ? (
        <PressableScale
          role="button"
          aria-label={t('home.mealHasReaction')}
          hitSlop={SPACING.sm}
          onPress={onOpen}
        >
          <StatusBadge status="reaction" size={32} />
        </PressableScale>
      ) : (
        <PressableScale
          role="button"
          aria-label={t('home.againLabel', { name: meal.name })}
          hitSlop={CHIP_HIT_SLOP}
          onPress={onRepeat}
          style={styles.repeatButton}
        >
          <Icon icon={RepeatIcon} size={15} color="onPrimaryMuted" />
          <AppText
            variant="captionStrong"
            color="onPrimaryMuted"
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {t('home.again')}
          </AppText>
        </PressableScale>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: { flex: 1 },
  images: { flexDirection: 'row', justifyContent: 'center' },
  image: {
    marginHorizontal: (IMAGE_OFFSET - IMAGE_SIZE) / 2 - IMAGE_BORDER_WIDTH,
    marginVertical: -IMAGE_BORDER_WIDTH,
    borderRadius: RADIUS.pill,
    borderWidth: IMAGE_BORDER_WIDTH,
    borderColor: colors.surface,
  },
  repeatButton: {
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryMuted,
  },
}));
