import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { getArcPath } from '@/components/ui/arcGeometry';
import { FOODS } from '@/domain/atlas';
import type { StatusCounts } from '@/domain/foodStatus';
import { useTheme } from '@/theme/useTheme';

const SWEEP_DEGREES = 270;
/** A smaller ring uses smaller text. */
const MIN_REGULAR_SIZE = 124;

export function ProgressRing({
  counts,
  size,
}: {
  counts: StatusCounts;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  const { status, effects } = useTheme();
  const strokeWidth = size / 10;
  const triedCount = FOODS.length - counts.untried;
  const caption = t('home.triedOfTotal', { total: FOODS.length });

  // Every arc starts at the same point, and each shorter one is drawn over the previous one.
  const arcs = [
    { color: effects.heroTrack, foodCount: FOODS.length, endCount: FOODS.length },
    { color: status.reaction.fill, foodCount: counts.reaction, endCount: triedCount },
    {
      color: status.inProgress.fill,
      foodCount: counts.inProgress,
      endCount: counts.checked + counts.inProgress,
    },
    { color: status.checked.fill, foodCount: counts.checked, endCount: counts.checked },
  ].filter((arc) => arc.foodCount > 0);

  return (
    <View
      accessible
      role="img"
      aria-label={`${triedCount} ${caption}`}
      style={[styles.ring, { width: size, height: size, marginBottom: -strokeWidth }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {arcs.map(({ color, endCount }) => (
          <Path
            key={color}
            d={getArcPath({
              size,
              strokeWidth,
              startAngle: -SWEEP_DEGREES / 2,
              sweepAngle: (SWEEP_DEGREES * endCount) / FOODS.length,
            })}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <AppText variant={size < MIN_REGULAR_SIZE ? 'title' : 'display'} allowFontScaling={false}>
        {triedCount}
      </AppText>
      <AppText
        variant={size < MIN_REGULAR_SIZE ? 'tab' : 'caption'}
        color="textSecondary"
        allowFontScaling={false}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  caption: { marginTop: -4 },
});
