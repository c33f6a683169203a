import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getArcPath } from '@/components/ui/arcGeometry';
import { CHECKED_TRIAL_COUNT, type FoodStatus } from '@/domain/foodStatus';
import { useTheme } from '@/theme/useTheme';

import { AnimatedArc } from './AnimatedArc';
import { FoodCircle } from './FoodImage';
import { StatusBadgeShape } from './StatusBadge';

const ARC_SPAN_DEGREES = 360 / CHECKED_TRIAL_COUNT;
const ARC_GAP_DEGREES = 16;
const BADGE_OVERFLOW = 2;

interface FoodStatusRingProps {
  foodId: string;
  foodStatus: Pick<FoodStatus, 'status' | 'noReactionCount'>;
  size: number;
  /** The large ring on a hero gradient, whose arcs animate when they fill. */
  isHero?: boolean;
}

function getArcPaths(size: number, strokeWidth: number): string[] {
  return Array.from({ length: CHECKED_TRIAL_COUNT }, (_, index) =>
    getArcPath({
      size,
      strokeWidth,
      startAngle: index * ARC_SPAN_DEGREES + ARC_GAP_DEGREES / 2,
      sweepAngle: ARC_SPAN_DEGREES - ARC_GAP_DEGREES,
    }),
  );
}

/** A food's picture inside three arcs. One fills for each trial; a reaction fills all three. */
export function FoodStatusRing({
  foodId,
  foodStatus,
  size,
  isHero = false,
}: FoodStatusRingProps): ReactElement {
  const theme = useTheme();
  const { status, noReactionCount } = foodStatus;
  const strokeWidth = Math.max(3, size / 21);
  const badgeSize = Math.max(22, Math.round(size * 0.3));
  const canvasSize = size + BADGE_OVERFLOW;
  const arcPaths = getArcPaths(size, strokeWidth);
  const filledArcCount = status === 'reaction' ? CHECKED_TRIAL_COUNT : noReactionCount;
  const trackProps = {
    fill: 'none',
    strokeWidth,
    strokeLinecap: 'round',
    stroke: isHero ? theme.effects.heroTrack : theme.colors.border,
  } as const;
  const fillProps = { ...trackProps, stroke: theme.status[status].fill };

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <FoodCircle
        foodId={foodId}
        size={Math.round(size - 3.6 * strokeWidth)}
        color={isHero ? theme.colors.surface : undefined}
      />
      {/* The arcs and the badge share one native view. */}
      <Svg width={canvasSize} height={canvasSize} style={styles.canvas}>
        <Path d={arcPaths.join('')} {...trackProps} />
        {isHero
          ? arcPaths.map((path, index) => (
              <AnimatedArc
                key={path}
                d={path}
                maxLength={size}
                isDrawn={index < filledArcCount}
                {...fillProps}
              />
            ))
          : filledArcCount > 0 && (
              <Path d={arcPaths.slice(0, filledArcCount).join('')} {...fillProps} />
            )}
        {(status === 'checked' || status === 'reaction') && (
          <StatusBadgeShape status={status} size={badgeSize} offset={canvasSize - badgeSize} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', top: 0, left: 0 },
});
