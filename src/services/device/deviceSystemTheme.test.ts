import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { deviceSystemTheme } from './deviceSystemTheme';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('maps the %s appearance to the %s color scheme', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  deviceSystemTheme.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('sets the window background', () => {
  deviceSystemTheme.setBackgroundColor('ivory');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('ivory');
});
