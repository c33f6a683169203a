import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { HEADER_MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface PillProps {
  label: string;
  leading?: ReactNode;
  /** Makes the pill a radio button. Without it, the pill is a button. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, leading, isSelected, onPress, style }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selected, style]}
    >
      {leading}
      <AppText
        variant="secondaryStrong"
        color={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={2}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
