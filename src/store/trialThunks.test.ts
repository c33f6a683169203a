import { TZDate } from '@date-fns/tz';

import { BABY_ID, createBabyRecord, createTrialRecord } from '@test/recordBuilders';
import {
  createDevice,
  createTrialFields,
  getTrials,
  logTrial,
  type Device,
} from '@test/storeDevice';

import { saveRecords } from './recordThunks';
import { selectFoodStatus, selectRecentMeals } from './selectors';
import { createTrials, deleteTrials, updateTrial } from './trialThunks';

const TWIN_ID = 'b0000000-0000-4000-8000-000000000002';

let device: Device;

beforeEach(async () => {
  device = await createDevice([createBabyRecord(), createBabyRecord({ id: TWIN_ID })]);
});

function getAvocadoStatus(): string {
  return selectFoodStatus(device.getState(), BABY_ID, 'avocado').status;
}

function saveAvocadoTrials(length: number): void {
  device.dispatch(saveRecords(Array.from({ length }, () => createTrialRecord())));
}

describe('createTrials', () => {
  it('numbers each trial for its own baby and food', () => {
    saveAvocadoTrials(2);
    const fieldsList = [
      createTrialFields(BABY_ID),
      createTrialFields(BABY_ID, { foodId: 'egg' }),
      createTrialFields(TWIN_ID),
    ];
    const trials = device.dispatch(createTrials(fieldsList));
    expect(trials.map(({ trialNumber }) => trialNumber)).toEqual([3, 1, 1]);
  });

  it('numbers the 100th trial 99', () => {
    saveAvocadoTrials(99);
    expect(logTrial(device).trialNumber).toBe(99);
  });

  it('makes one meal of each call, even within one millisecond', () => {
    const fieldsList = ['egg', 'oat'].map((foodId) => createTrialFields(BABY_ID, { foodId }));
    const firstTrials = device.dispatch(createTrials(fieldsList));
    const secondTrials = device.dispatch(createTrials(fieldsList));
    expect(selectRecentMeals(device.getState(), BABY_ID, 8)).toMatchObject([
      { trials: secondTrials },
      { trials: firstTrials },
    ]);
  });

  it('changes a checked food to reaction with one flagged trial', () => {
    saveAvocadoTrials(3);
    expect(getAvocadoStatus()).toBe('checked');
    logTrial(device, { possibleReaction: true });
    expect(getAvocadoStatus()).toBe('reaction');
  });
});

describe('updateTrial', () => {
  it('keeps the date when the notes are edited in a time zone where it is still the day before', () => {
    device.services.clock.now = new TZDate('2026-03-09T20:00:00Z', 'Pacific/Auckland');
    const trial = logTrial(device, { date: '2026-03-10' });
    device.services.clock.now = new TZDate('2026-03-10T06:00:00Z', 'Pacific/Honolulu');

    device.dispatch(updateTrial(trial, { notes: 'Mashed' }));

    expect(getTrials(device)).toMatchObject([{ date: '2026-03-10', notes: 'Mashed' }]);
  });

  it('makes the food checked when the only flag among three trials is cleared', () => {
    saveAvocadoTrials(2);
    const trial = logTrial(device, { possibleReaction: true });
    device.dispatch(updateTrial(trial, { possibleReaction: false }));
    expect(getAvocadoStatus()).toBe('checked');
  });

  it('does not stamp a trial with no changes', () => {
    const trial = logTrial(device);
    device.dispatch(updateTrial(trial, {}));
    expect(getTrials(device)).toEqual([trial]);
  });
});

describe('deleteTrials', () => {
  it('does not renumber the other trials', () => {
    const firstTrial = logTrial(device);
    logTrial(device);
    device.dispatch(deleteTrials([firstTrial]));
    expect(getTrials(device)).toMatchObject([{ trialNumber: 2 }]);
  });

  it('purges the trial at once on a device with no install id', () => {
    const trial = logTrial(device);
    device.dispatch(deleteTrials([trial]));
    expect(JSON.stringify(device.getState())).not.toContain(trial.id);
  });
});
