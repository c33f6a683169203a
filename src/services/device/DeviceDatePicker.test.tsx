import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';
import { DeviceDatePicker } from './DeviceDatePicker';

const mockOpenDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options: unknown) => mockOpenDialog(options),
}));
// The package requires its other native modules on import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const VALUE_START_MS = new Date(2026, 2, 8).getTime();
const MAX_DATE_END_MS = new Date(2026, 2, 20, 23, 59, 59, 999).getTime();
// In the test time zone, this instant is already March 11 in UTC.
const MARCH_10_EVENING_MS = new Date(2026, 2, 10, 23, 30).getTime();

function renderPicker(): DatePickerProps {
  const props: DatePickerProps = {
    label: 'Birth date',
    value: '2026-03-08',
    maxDate: '2026-03-20',
    colorScheme: 'dark',
    accentColor: 'green',
    style: undefined,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DeviceDatePicker {...props} />);
  return props;
}

if (Platform.OS === 'ios') {
  describe('the inline picker', () => {
    it('shows the value and allows the whole of the last day', () => {
      renderPicker();

      expect(screen.getByLabelText('Birth date').props).toMatchObject({
        date: VALUE_START_MS,
        maximumDate: MAX_DATE_END_MS,
        displayIOS: 'inline',
        themeVariant: 'dark',
      });
    });

    it('reports the local calendar day and stays open', () => {
      const { onChange, onClose } = renderPicker();

      fireEvent(screen.getByLabelText('Birth date'), 'change', {
        nativeEvent: { timestamp: MARCH_10_EVENING_MS },
      });

      expect(onChange).toHaveBeenCalledWith('2026-03-10');
      expect(onClose).not.toHaveBeenCalled();
    });
  });
} else {
  describe('the picker dialog', () => {
    beforeEach(() => {
      mockOpenDialog.mockReset().mockReturnValue(new Promise(() => undefined));
    });

    it('shows the value and allows the whole of the last day', () => {
      renderPicker();

      expect(mockOpenDialog).toHaveBeenCalledWith(
        expect.objectContaining({ value: VALUE_START_MS, maximumDate: MAX_DATE_END_MS }),
      );
    });

    it('does not open again on a re-render', () => {
      const props = renderPicker();

      screen.rerender(<DeviceDatePicker {...props} onClose={jest.fn()} />);

      expect(mockOpenDialog).toHaveBeenCalledTimes(1);
    });

    it('reports the local calendar day and closes', async () => {
      mockOpenDialog.mockResolvedValue({ action: 'dateSetAction', timestamp: MARCH_10_EVENING_MS });

      const { onChange, onClose } = renderPicker();

      await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
      expect(onChange).toHaveBeenCalledWith('2026-03-10');
    });

    it('closes without a change when dismissed', async () => {
      mockOpenDialog.mockResolvedValue({ action: 'dismissedAction' });

      const { onChange, onClose } = renderPicker();

      await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
      expect(onChange).not.toHaveBeenCalled();
    });

    it('closes when the dialog fails to open', async () => {
      mockOpenDialog.mockRejectedValue(new Error('E_NO_ACTIVITY'));

      const { onClose } = renderPicker();

      await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
    });
  });
}
