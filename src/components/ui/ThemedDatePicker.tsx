import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { DatePickerProps } from '@/services/types';
import { RADIUS } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/useTheme';

type ThemedDatePickerProps = Pick<DatePickerProps, 'label' | 'value' | 'onChange' | 'onClose'>;

/** The platform's date picker in the current theme, limited to days up to today. */
export function ThemedDatePicker(props: ThemedDatePickerProps): ReactElement {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const today = useToday();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <DatePicker
      maxDate={today}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      style={styles.picker}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  picker: { alignItems: 'center', borderRadius: RADIUS.field, backgroundColor: colors.surface },
}));
