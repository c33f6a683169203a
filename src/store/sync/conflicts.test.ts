import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import {
  BABY_ID,
  createAchievementRecord,
  createBabyRecord,
  createTrialRecord,
} from '@test/recordBuilders';
import {
  advanceClock,
  createLinkedDevices,
  findTrial,
  getRecords,
  getTrials,
  logTrial,
  refreshDevices,
  runDuringNextRequest,
  type Device,
} from '@test/storeDevice';

import { createBaby, deleteBaby, updateBaby } from '../babyThunks';
import { changeTheme, createEditTimestamp, saveRecords } from '../recordThunks';
import { addReaction, deleteTrials, updateTrial } from '../trialThunks';

const TWIN_FIELDS = { name: 'Leo', birthDate: '2025-07-01', avatar: null };
const trial = createTrialRecord();

let deviceA: Device;
/** Its clock is one hour ahead of `deviceA`'s, so its concurrent edits are the newer ones. */
let deviceB: Device;

beforeEach(async () => {
  [deviceA, deviceB] = await createLinkedDevices([
    createBabyRecord(),
    trial,
    createAchievementRecord(),
  ]);
  advanceClock(deviceB, millisecondsInHour);
});

async function convergeDevices(): Promise<void> {
  await refreshDevices(deviceA, deviceB, deviceA);
  expect(getRecords(deviceB)).toEqual(getRecords(deviceA));
}

describe('concurrent changes', () => {
  it('resolve to the newer edit', async () => {
    deviceB.dispatch(updateTrial(trial, { amount: 'large' }));
    deviceA.dispatch(updateTrial(trial, { amount: 'tiny' }));
    await convergeDevices();
    expect(getTrials(deviceA)).toMatchObject([{ amount: 'large' }]);
  });

  it('resolve to an edit that is newer than a deletion', async () => {
    deviceA.dispatch(deleteTrials([trial]));
    deviceB.dispatch(addReaction([trial], 'Rash'));
    await convergeDevices();
    expect(getTrials(deviceA)).toMatchObject([{ reactionNotes: 'Rash' }]);
  });

  it('keep a reaction and a newer edit of the amount', async () => {
    deviceA.dispatch(addReaction([trial], 'Rash'));
    deviceB.dispatch(updateTrial(trial, { amount: 'large' }));
    await convergeDevices();
    expect(getTrials(deviceA)).toMatchObject([{ amount: 'large', possibleReaction: true }]);
  });

  it('keep a reaction that is flagged while a newer edit is being pulled', async () => {
    deviceB.dispatch(updateTrial(trial, { amount: 'large' }));
    runDuringNextRequest(deviceA, () => deviceA.dispatch(addReaction([trial], 'Rash')));
    await refreshDevices(deviceB, deviceA);
    await convergeDevices();
    expect(getTrials(deviceA)).toMatchObject([{ amount: 'large', possibleReaction: true }]);
  });

  it('discard a trial that is logged for a deleted baby', async () => {
    deviceA.dispatch(deleteBaby(BABY_ID));
    logTrial(deviceB);
    await convergeDevices();
    expect(getRecords(deviceA)).toEqual([]);
  });

  it('restore a deleted baby without its trials after a newer edit', async () => {
    deviceA.dispatch(deleteBaby(BABY_ID));
    deviceB.dispatch(updateBaby(BABY_ID, { name: 'Amelia' }));
    await convergeDevices();
    expect(getRecords(deviceA)).toMatchObject([{ name: 'Amelia' }]);
  });
});

describe('an edit on a device with a slow clock', () => {
  it('clears a reaction that it has pulled', async () => {
    deviceB.dispatch(addReaction([trial], null));
    await convergeDevices();
    deviceA.dispatch(updateTrial(findTrial(deviceA, trial.id)!, { possibleReaction: false }));
    await convergeDevices();
    expect(getTrials(deviceA)).toMatchObject([{ possibleReaction: false }]);
  });

  it('is stamped 1 ms after a pulled tombstone', async () => {
    deviceB.dispatch(deleteTrials([trial]));
    await convergeDevices();
    expect(Date.parse(logTrial(deviceA).updatedAt)).toBe(deviceB.services.clock.now.getTime() + 1);
  });

  it('reaches a device that has already pulled later changes', async () => {
    const offlineTrial = logTrial(deviceA);
    advanceClock(deviceB, millisecondsInDay);
    logTrial(deviceB, { foodId: 'pear' });
    await refreshDevices(deviceB, deviceA, deviceB);
    expect(findTrial(deviceB, offlineTrial.id)).toEqual(offlineTrial);
  });
});

describe('saving an editor that was opened before a pull', () => {
  it('keeps the pulled reaction', async () => {
    deviceB.dispatch(addReaction([trial], 'Rash'));
    await convergeDevices();
    deviceA.dispatch(updateTrial(trial, { amount: 'large' }));
    expect(getTrials(deviceA)).toMatchObject([{ amount: 'large', reactionNotes: 'Rash' }]);
  });

  it('keeps the reaction notes of both devices', async () => {
    deviceB.dispatch(addReaction([trial], 'Rash'));
    await convergeDevices();
    deviceA.dispatch(updateTrial(trial, { possibleReaction: true, reactionNotes: 'Hives' }));
    expect(getTrials(deviceA)).toMatchObject([{ reactionNotes: 'Rash\nHives' }]);
  });

  it('restores a trial that the pull deleted', async () => {
    deviceB.dispatch(deleteTrials([trial]));
    await convergeDevices();
    deviceA.dispatch(updateTrial(trial, { possibleReaction: true }));
    await convergeDevices();
    expect(getTrials(deviceA)).toMatchObject([{ possibleReaction: true }]);
  });

  it('follows a trial that the pull moved to another baby', async () => {
    const babyId = deviceB.dispatch(createBaby(TWIN_FIELDS)).id;
    const updatedAt = deviceB.dispatch(createEditTimestamp());
    deviceB.dispatch(saveRecords([{ ...trial, babyId, updatedAt }]));
    deviceB.dispatch(deleteBaby(BABY_ID));
    await refreshDevices(deviceB, deviceA);

    deviceA.dispatch(addReaction([trial], 'Rash'));
    await convergeDevices();

    expect(getTrials(deviceA)).toMatchObject([{ babyId, reactionNotes: 'Rash' }]);
  });
});

describe('a pull', () => {
  it('keeps a trial that arrives a page before its baby', async () => {
    const baby = deviceB.dispatch(createBaby(TWIN_FIELDS));
    const newTrial = logTrial(deviceB);
    await refreshDevices(deviceB);
    deviceB.dispatch(updateBaby(baby.id, { name: 'Leonardo' }));
    deviceA.services.syncClient.pageSize = 1;

    await refreshDevices(deviceB, deviceA);

    expect(findTrial(deviceA, newTrial.id)).toEqual(newTrial);
  });

  it('changes the theme but not the active baby', async () => {
    deviceB.dispatch(createBaby(TWIN_FIELDS));
    deviceB.dispatch(changeTheme('plum'));
    await convergeDevices();
    expect(deviceA.getState().settings).toMatchObject({ themeId: 'plum', activeBabyId: BABY_ID });
  });

  it('unlocks an achievement that the trials of both devices reach together', async () => {
    logTrial(deviceA);
    logTrial(deviceB);
    await refreshDevices(deviceB, deviceA);
    expect(deviceA.getState().achievements.map(({ id }) => id)).toContain('first-checked');
  });
});
