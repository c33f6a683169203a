import { notificationAsync } from 'expo-haptics';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

it('plays the success notification', () => {
  deviceHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
