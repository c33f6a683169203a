import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE, SIZE, SPACING, TYPOGRAPHY } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/useTheme';

import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Column } from './Stack';
import { useFieldFrameStyle } from './useFieldFrameStyle';

/** A hex alpha of 40%. Android draws `selectionColor` behind the selected text as given. */
const SELECTION_ALPHA = '66';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  /** 'prominent' is a screen's main input. 'bare' has no frame, for a row of a card. */
  variant?: 'outlined' | 'prominent' | 'textArea' | 'number' | 'bare';
  icon?: IconComponent;
  trailing?: ReactNode;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant = 'outlined',
  icon,
  trailing,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle({ isFocused, isInvalid: error !== undefined });
  return (
    <Column gap="xs" style={variant === 'bare' && error !== undefined && styles.bareWithError}>
      <View style={variant === 'bare' ? styles.bareRow : frameStyle}>
        {icon && <Icon icon={icon} color={isFocused ? 'primary' : 'textSecondary'} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={colorScheme}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          selectionColor={
            Platform.OS === 'android' ? colors.primary + SELECTION_ALPHA : colors.primary
          }
          placeholderTextColor={colors.textSecondary}
          scrollEnabled={inputProps.multiline ? false : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[variant]]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage message={error} />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bareRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bareWithError: { paddingBottom: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    // The frame and the icon show focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  outlined: { minHeight: SIZE.field },
  prominent: {
    minHeight: SIZE.button,
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: TYPOGRAPHY.button.fontSize,
  },
  textArea: { minHeight: 2 * SIZE.field, textAlignVertical: 'top' },
  number: { fontFamily: FONT_FAMILY.extraBold, textAlign: 'center' },
  bare: { paddingVertical: SPACING.lg },
}));
