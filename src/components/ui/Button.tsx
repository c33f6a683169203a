import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { resolveColor, type ColorToken } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { PressableScale } from './PressableScale';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  secondary: 'onPrimaryMuted',
  destructive: 'reaction',
  text: 'primary',
};

export interface ButtonProps {
  /** The visible text and the accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <PressableScale
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={resolveColor(theme, color)} />}
      {!isBusy && icon && <Icon icon={icon} color={color} strokeWidth={2.5} />}
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : 'button'}
        color={color}
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors, status }) => ({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 5,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryMuted },
  destructive: { backgroundColor: status.reaction.background },
  text: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
  disabled: { backgroundColor: colors.border },
}));
