import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const BORDER_WIDTH = 1;

interface FieldState {
  isFocused: boolean;
  isInvalid: boolean;
}

/** Returns the style of the outlined row that frames a text or date field. */
export function useFieldFrameStyle({ isFocused, isInvalid }: FieldState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.frame, isFocused && styles.focused, isInvalid && styles.invalid];
}

const useStyles = createStylesHook(({ colors, status }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: status.reaction.fill, boxShadow: `0 0 0 1px ${status.reaction.fill}` },
}));
