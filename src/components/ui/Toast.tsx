import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useBottomInset } from '@/hooks/useBottomInset';
import { GUTTER, HEADER_MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { CheckIcon, CircleAlertIcon } from './icons';
import { Row } from './Stack';

const BRIEF_DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 7000;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  const visibilityTime =
    options.isError || options.action ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS;
  Toast.show({ type: 'themed', props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

export function hideToast(): void {
  Toast.hide();
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  themed: ({ isVisible, props }) => isVisible && <ToastContent {...(props as ToastOptions)} />,
};

/** Shows toasts above the tab bar or a screen's main button, within reach of the thumb. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  // The library's own keyboard avoidance works only on iOS.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(useBottomInset(), keyboardHeight + SPACING.md) + SIZE.tabBar;
  return (
    <View style={[styles.clip, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        type="themed"
        position="bottom"
        bottomOffset={SPACING.md}
        avoidKeyboard={false}
      />
    </View>
  );
}

function ToastContent({ message, isError = false, action }: ToastOptions): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.toast}>
      <IconCircle
        icon={isError ? CircleAlertIcon : CheckIcon}
        tone={isError ? 'reaction' : 'primary'}
        size={32}
      />
      <AppText
        role="alert"
        variant="secondaryStrong"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, effects }) => ({
  // Unclipped, a toast would slide in across the tab bar and receive taps meant for it.
  clip: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    alignSelf: 'stretch',
    minHeight: SIZE.button,
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: effects.cardShadow,
  },
  message: { flex: 1, paddingVertical: SPACING.xs },
}));
