import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { TextSharing } from '../types';

export const deviceTextSharing: TextSharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  pasteText: () => getStringAsync(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
