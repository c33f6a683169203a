import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { getCalendarDate, parseCalendarDate } from '@/domain/calendarDate';

import type { DatePickerProps } from '../types';

interface PickerOptions {
  mode: 'date';
  value: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

function getPickerOptions({ value, maxDate, onChange }: DatePickerProps): PickerOptions {
  return {
    mode: 'date',
    value: parseCalendarDate(value),
    maximumDate: endOfDay(parseCalendarDate(maxDate)),
    onValueChange: (_event, date) => onChange(getCalendarDate(date)),
  };
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { label, style, colorScheme, accentColor } = props;
  return (
    <View style={style}>
      <DateTimePicker
        {...getPickerOptions(props)}
        accessibilityLabel={label}
        display="inline"
        themeVariant={colorScheme}
        accentColor={accentColor}
      />
    </View>
  );
}

/** Android's picker is a dialog whose colors are fixed at build time, in app.config.ts. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    const options = getPickerOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => {
        options.onValueChange(event, date);
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export const DeviceDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
