import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { deviceTextSharing } from './deviceTextSharing';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

it('copies text to the clipboard', async () => {
  await deviceTextSharing.copyText('sync code');

  expect(setStringAsync).toHaveBeenCalledWith('sync code');
});

it('returns the text on the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('sync code');

  expect(await deviceTextSharing.pasteText()).toBe('sync code');
});

it('opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await deviceTextSharing.shareText('sync code');

  expect(Share.share).toHaveBeenCalledWith({ message: 'sync code' });
});
