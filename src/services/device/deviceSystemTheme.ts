import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemTheme } from '../types';

export const deviceSystemTheme: SystemTheme = {
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
  setBackgroundColor(color) {
    void setBackgroundColorAsync(color);
  },
};
