import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import type { TextSharing } from '../types';

export const deviceTextSharing: TextSharing = {
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  pasteText: () => Clipboard.getStringAsync(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
