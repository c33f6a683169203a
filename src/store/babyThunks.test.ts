import { advanceClock, getRecords, launchDevice, logTrial, type Device } from '@test/storeDevice';

import { createBaby, deleteBaby } from './babyThunks';

let device: Device;

beforeEach(async () => {
  device = await launchDevice();
});

function addBaby(name: string): string {
  return device.dispatch(createBaby({ name, birthDate: '2025-07-01', avatar: null })).id;
}

describe('createBaby', () => {
  it('makes the new baby active', () => {
    addBaby('Mia');
    const babyId = addBaby('Leo');
    expect(device.getState().settings.activeBabyId).toBe(babyId);
  });

  it('sets disclaimerAcceptedAt with the first baby only', () => {
    const expected = device.services.clock.now.toISOString();
    addBaby('Mia');
    advanceClock(device, 1000);
    addBaby('Leo');
    expect(device.getState().settings.disclaimerAcceptedAt).toBe(expected);
  });
});

describe('deleteBaby', () => {
  it('removes the trials and achievements of that baby only', () => {
    addBaby('Mia');
    logTrial(device);
    const expected = getRecords(device);
    const babyId = addBaby('Leo');
    logTrial(device);

    device.dispatch(deleteBaby(babyId));

    expect(getRecords(device)).toEqual(expected);
  });

  it('makes another baby active', () => {
    const remainingBabyId = addBaby('Mia');
    device.dispatch(deleteBaby(addBaby('Leo')));
    expect(device.getState().settings.activeBabyId).toBe(remainingBabyId);
  });

  it('leaves no active baby after the last one', () => {
    device.dispatch(deleteBaby(addBaby('Mia')));
    expect(device.getState().settings.activeBabyId).toBeNull();
  });
});
