import { millisecondsInHour } from 'date-fns/constants';

import { findDuplicateCandidates } from '@/domain/linking';
import { AMOUNTS, type BackupContent } from '@/domain/records';
import { THEME_IDS } from '@/domain/themeOptions';
import { createBaby, deleteBaby, updateBaby } from '@/store/babyThunks';
import { selectBackupContent, undoImport } from '@/store/backupThunks';
import { flushState } from '@/store/persistence/persistenceThunks';
import { changeTheme } from '@/store/recordThunks';
import { enableSync } from '@/store/sync/accountThunks';
import { fetchLinkPreview, linkPhone } from '@/store/sync/linkThunks';
import { syncDisabled } from '@/store/syncSlice';
import { addReaction, deleteTrials, updateTrial } from '@/store/trialThunks';

import {
  advanceClock,
  getInstallId,
  getTrials,
  importContent,
  logTrial,
  refreshDevices,
  restartDevice,
  runDuringNextRequest,
  type Device,
} from './storeDevice';

export interface Simulation {
  devices: Device[];
  backups: BackupContent[];
  trialIds: Set<string>;
  flaggedTrialIds: Set<string>;
}

/** `choice` is a random natural number that selects the operation's target and values. */
type RunOperation = (device: Device, choice: number, simulation: Simulation) => unknown;

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

const editTrial: RunOperation = (device, choice) => {
  const trial = pickItem(getTrials(device), choice);
  const changes = { amount: pickItem(AMOUNTS, choice), notes: `note ${choice}` };
  if (trial) device.dispatch(updateTrial(trial, changes));
};

const flagTrial: RunOperation = (device, choice, { flaggedTrialIds }) => {
  const trial = pickItem(getTrials(device), choice);
  if (!trial) return;
  device.dispatch(addReaction([trial], `rash ${choice}`));
  flaggedTrialIds.add(trial.id);
};

const importBackup: RunOperation = (device, choice, { backups }) =>
  importContent(device, pickItem(backups, choice)!);

const killProcess: RunOperation = async (device, _choice, { devices }) => {
  devices[devices.indexOf(device)] = await restartDevice(device);
};

function wrapInRequest(runOperation: RunOperation): RunOperation {
  return async (device, choice, simulation) => {
    runDuringNextRequest(device, () => runOperation(device, choice, simulation));
    await refreshDevices(device);
    device.services.syncClient.beforeResponse = undefined;
  };
}

/** The operations that remove no trial and clear no reaction. */
export const ADDITIVE_OPERATIONS = {
  editTrial,
  flagTrial,
  editTrialDuringRequest: wrapInRequest(editTrial),
  flagTrialDuringRequest: wrapInRequest(flagTrial),
  addTrial: (device, choice, { trialIds }) => {
    const baby = pickItem(device.getState().babies, choice);
    if (baby) trialIds.add(logTrial(device, { babyId: baby.id }).id);
  },
  addBaby: (device, choice) =>
    device.dispatch(createBaby({ name: `Baby ${choice}`, birthDate: '2025-07-01', avatar: null })),
  renameBaby: (device, choice) => {
    const baby = pickItem(device.getState().babies, choice);
    if (baby) device.dispatch(updateBaby(baby.id, { name: `Name ${choice}` }));
  },
  changeTheme: (device, choice) => device.dispatch(changeTheme(pickItem(THEME_IDS, choice)!)),
  skewClock: (device, choice) => advanceClock(device, (choice - 30) * millisecondsInHour),
  setPageSize: ({ services: { syncClient } }, choice) => {
    syncClient.pageSize = 1 + (choice % 3);
  },
  setConnectivity: ({ services: { syncClient } }, choice) => {
    syncClient.requestFailure = choice % 3 === 0 ? 'unreachable' : null;
  },
  loseResponse: async (device, choice) => {
    const { syncClient } = device.services;
    let remainingResponseCount = choice % 3;
    syncClient.beforeResponse = () => {
      if (remainingResponseCount === 0) syncClient.responseFailure = 'timeout';
      remainingResponseCount -= 1;
    };
    await refreshDevices(device);
    syncClient.beforeResponse = undefined;
    syncClient.responseFailure = null;
  },
  disableSync: (device) => device.dispatch(syncDisabled()),
  enableSync: async (device) => {
    if (!device.getState().sync.isEnabled) await device.dispatch(enableSync());
    await refreshDevices(device);
  },
  relinkDevice: async (device) => {
    if (device.getState().sync.isEnabled) return;
    const result = await device.dispatch(fetchLinkPreview(getInstallId(device)));
    if (!result.ok) return;
    const { preview } = result;
    const [match] = findDuplicateCandidates(device.getState().babies, preview.cloudRecords.babies);
    const babyMapping = match ? { [match.localBaby.id]: match.cloudBabies[0]!.id } : {};
    await device.dispatch(linkPhone(preview, babyMapping));
    await refreshDevices(device);
  },
  restartProcess: async (device, choice, simulation) => {
    await device.dispatch(flushState());
    await killProcess(device, choice, simulation);
  },
} satisfies Record<string, RunOperation>;

export const ALL_OPERATIONS = {
  ...ADDITIVE_OPERATIONS,
  killProcess,
  importBackup,
  importBackupDuringRequest: wrapInRequest(importBackup),
  exportBackup: (device, _choice, { backups }) =>
    backups.push(selectBackupContent(device.getState())),
  undoImport: (device) => device.dispatch(undoImport()),
  clearReaction: (device, choice) => {
    const trial = pickItem(getTrials(device), choice);
    const changes = { possibleReaction: false, reactionNotes: null };
    if (trial) device.dispatch(updateTrial(trial, changes));
  },
  deleteTrial: (device, choice) => {
    const trial = pickItem(getTrials(device), choice);
    if (trial) device.dispatch(deleteTrials([trial]));
  },
  deleteBaby: (device, choice) => {
    const baby = pickItem(device.getState().babies, choice);
    if (baby) device.dispatch(deleteBaby(baby.id));
  },
} satisfies Record<string, RunOperation>;

export type OperationName = keyof typeof ALL_OPERATIONS;
