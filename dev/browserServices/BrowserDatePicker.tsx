import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/services/types';
import { FONT_FAMILY, SPACING } from '@/theme/tokens';

export function BrowserDatePicker({
  label,
  value,
  maxDate,
  colorScheme,
  accentColor,
  style,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <View style={style}>
      <input
        type="date"
        aria-label={label}
        defaultValue={value}
        max={maxDate}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          padding: SPACING.md,
          border: 0,
          background: 'none',
          color: accentColor,
          colorScheme,
          font: `17px ${FONT_FAMILY.extraBold}`,
        }}
      />
    </View>
  );
}
