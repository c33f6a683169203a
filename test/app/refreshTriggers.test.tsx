import { screen } from '@testing-library/react-native';

import { advanceTime, delayNextCall, setAppState } from './support/environment';
import { createReactionTrial } from './support/fixtures';
import { getCloudRecords, pushFromOtherPhone, renderSyncedApp } from './support/linkedPhones';
import { getCounts } from './support/queries';
import { readStoredTrials, restartApp } from './support/renderApp';
import { logMeal } from './support/userActions';

/** Exceeds the time that passes while one user action is flushed. */
const MARGIN_MS = 200;

it.each([
  ['at launch', restartApp],
  ['on return to the foreground', () => setAppState('active')],
])('pulls %s', async (_description, triggerRefresh) => {
  const services = await renderSyncedApp();
  pushFromOtherPhone(services, [createReactionTrial()]);

  await triggerRefresh(services);

  expect(getCounts()).toMatchObject({ 'Possible reactions': 1 });
});

it('pushes once, two seconds after the last change', async () => {
  const services = await renderSyncedApp();
  await logMeal('pear');
  await advanceTime(1000);
  await logMeal('rice');

  await advanceTime(2000 - MARGIN_MS);
  expect(services.syncClient.pushRecords).not.toHaveBeenCalled();
  await advanceTime(MARGIN_MS);

  expect(services.syncClient.pushRecords).toHaveBeenCalledTimes(1);
  expect(getCloudRecords(services).trials).toHaveLength(2);
});

it('pushes pending changes on entering the background', async () => {
  const services = await renderSyncedApp();
  await logMeal('pear');

  await setAppState('background');

  expect(getCloudRecords(services).trials).toMatchObject([{ foodId: 'pear' }]);
});

it('doubles the delay between retries up to two minutes', async () => {
  const { syncClient } = await renderSyncedApp();
  syncClient.requestFailure = 'unreachable';
  await logMeal('pear');
  await advanceTime(2000);

  for (const retryDelayMs of [5000, 10_000, 20_000, 40_000, 80_000, 120_000, 120_000]) {
    syncClient.pushRecords.mockClear();
    await advanceTime(retryDelayMs - MARGIN_MS);
    expect(syncClient.pushRecords).not.toHaveBeenCalled();
    await advanceTime(MARGIN_MS);
    expect(syncClient.pushRecords).toHaveBeenCalledTimes(1);
  }
});

it('stops retrying once the pending changes are pushed', async () => {
  const services = await renderSyncedApp();
  services.syncClient.requestFailure = 'unreachable';
  await logMeal('pear');
  await advanceTime(2000);

  services.syncClient.requestFailure = null;
  await advanceTime(5000);
  services.syncClient.pullRecords.mockClear();
  await advanceTime(120_000);

  expect(getCloudRecords(services).trials).toHaveLength(1);
  expect(services.syncClient.pullRecords).not.toHaveBeenCalled();
});

it('saves a meal without waiting for a refresh in progress', async () => {
  const services = await renderSyncedApp();
  delayNextCall(services.syncClient.pullRecords, 9000);
  await setAppState('active');

  await logMeal('pear');

  expect(screen.getByText('Trial saved')).toBeOnTheScreen();
  expect(await readStoredTrials(services)).toHaveLength(1);
});
