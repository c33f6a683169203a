import { screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { PALETTES } from '@/theme/palettes';
import { TODAY, type FakeServices } from '@test/fakes/fakeServices';

import { advanceTime, delayNextCall, waitForThrottledWrite } from './support/environment';
import { getControl } from './support/queries';
import { renderApp, restartApp } from './support/renderApp';
import { openSettingsRow, pressButton, pressControl } from './support/userActions';

function getBackgroundGradient(): unknown {
  return screen.UNSAFE_getAllByType(Screen).at(-1)!.findAllByType(LinearGradient)[0]!.props.colors;
}

function getStatusBarStyle(): unknown {
  return screen.UNSAFE_getByType(StatusBar).props.style;
}

async function renderAppInDarkPlum(): Promise<FakeServices> {
  const services = await renderApp();
  await openSettingsRow('Theme');
  await pressControl('radio', 'Plum');
  await pressControl('radio', 'Dark');
  await pressButton('Back');
  return services;
}

afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

it('applies each palette at once to the screen and the system background', async () => {
  const { systemTheme } = await renderApp();
  await openSettingsRow('Theme');
  const palettesByName = {
    Mango: PALETTES.mango,
    Blueberry: PALETTES.blueberry,
    Strawberry: PALETTES.strawberry,
    Plum: PALETTES.plum,
    'Sweet Pea': PALETTES.sweetPea,
  };

  for (const [name, { light }] of Object.entries(palettesByName)) {
    await pressControl('radio', name);

    expect(getControl('radio', name)).toBeChecked();
    expect(getBackgroundGradient()).toEqual(light.backgroundGradient);
    expect(systemTheme.setBackgroundColor).toHaveBeenLastCalledWith(light.backgroundGradient[1]);
  }
});

it('applies Dark at once to the status bar and the system views', async () => {
  const { systemTheme } = await renderApp();
  await openSettingsRow('Theme');
  expect(getStatusBarStyle()).toBe('dark');

  await pressControl('radio', 'Dark');

  expect(getStatusBarStyle()).toBe('light');
  expect(systemTheme.setAppearance).toHaveBeenLastCalledWith('dark');
});

it('follows the system color scheme by default', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  await renderApp();

  expect(getBackgroundGradient()).toEqual(PALETTES.sweetPea.dark.backgroundGradient);
});

it('applies the theme to the keyboard, the cursor and the date picker', async () => {
  const services = await renderAppInDarkPlum();
  const { primary } = PALETTES.plum.dark;

  await pressButton('Log a meal');
  await pressControl('radio', 'Other day');

  expect(screen.getByLabelText('Dish name').props).toMatchObject({
    keyboardAppearance: 'dark',
    cursorColor: primary,
    selectionColor: expect.stringContaining(primary),
  });
  expect(screen.UNSAFE_getByType(services.DatePicker).props).toMatchObject({
    colorScheme: 'dark',
    accentColor: primary,
    maxDate: TODAY,
  });
});

it('renders nothing during a slow load after a restart, and then only the chosen theme', async () => {
  const services = await renderAppInDarkPlum();
  await waitForThrottledWrite();
  const { backgroundGradient } = PALETTES.plum.dark;
  services.systemTheme.setBackgroundColor.mockClear();
  delayNextCall(services.keyValueStorage.getItem, 6000);

  await restartApp(services);
  await advanceTime(5500);
  expect(screen.UNSAFE_queryAllByType(Screen)).toHaveLength(0);
  await advanceTime(500);

  expect(getBackgroundGradient()).toEqual(backgroundGradient);
  expect(services.systemTheme.setBackgroundColor.mock.calls).toEqual([[backgroundGradient[1]]]);
});
