import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { RADIUS, SIZE, SPACING, SPRING } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  label: string;
  leading: ReactNode;
  isOn: boolean;
  /** The track's color while on. Defaults to the primary color. */
  activeColor?: string;
  onToggle: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  leading,
  isOn,
  activeColor,
  onToggle,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      style={styles.row}
    >
      {leading}
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, isOn && { backgroundColor: activeColor ?? colors.primary }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors, effects }) => ({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  label: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: effects.white,
    boxShadow: effects.thumbShadow,
  },
}));
