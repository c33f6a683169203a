import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';
import { createAchievementRecord } from '@test/recordBuilders';

import { advanceTime, delayNextCall, setAppState } from './support/environment';
import { createReactionTrial, MIA } from './support/fixtures';
import { getCloudInstall, INSTALL_ID, renderSyncedApp, SYNC_CODE } from './support/linkedPhones';
import { getControl, getCounts } from './support/queries';
import { readStoredTrials, renderApp, restartApp } from './support/renderApp';
import { logMeal, openSettingsRow, pressButton, pressControl } from './support/userActions';

const SYNC_OFF_TITLE = 'Cloud sync off — data stays on this device';

async function renderSyncedStatusScreen(): Promise<FakeServices> {
  const services = await renderSyncedApp([MIA, createReactionTrial(), createAchievementRecord()]);
  await openSettingsRow('Sync Status');
  return services;
}

describe('consent', () => {
  it('says what the server stores, and creates no id and sends nothing on Cancel', async () => {
    const services = await renderApp();
    await openSettingsRow('Sync Status');

    await pressControl('switch', 'Cloud sync');
    expect(screen.getByText(/^The sync server stores your babies’ names/)).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(screen.getByText(SYNC_OFF_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Cloud account: Signed out')).toBeOnTheScreen();
    expect(services.secureStorage.items.size).toBe(0);
    expect(services.syncClient.cloud.size).toBe(0);
  });

  it('pushes every record once it is given', async () => {
    const trial = createReactionTrial();
    const services = await renderApp([MIA, trial, createAchievementRecord()]);
    await openSettingsRow('Sync Status');

    await pressButton('Turn on sync');
    await pressButton('Turn on');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cloud account: Available')).toBeOnTheScreen();
    expect(services.syncClient.pushRecords.mock.lastCall?.[1]).toMatchObject({
      babies: [MIA],
      trials: [trial],
    });
  });

  it('is withdrawn by the switch, which keeps the id', async () => {
    const services = await renderSyncedStatusScreen();

    await pressControl('switch', 'Cloud sync');
    await pressButton('Back');
    await logMeal('pear');
    await setAppState('active');

    expect(services.syncClient.pushRecords).not.toHaveBeenCalled();
    expect([...services.secureStorage.items.values()]).toEqual([INSTALL_ID]);
  });
});

describe('"Refresh now"', () => {
  it('shows "Syncing…" until the reply arrives, and then the new refresh time', async () => {
    const services = await renderSyncedStatusScreen();
    services.clock.now = new Date('2026-03-09T15:00:00');
    delayNextCall(services.syncClient.pullRecords, 1000);

    await pressButton('Refresh now');
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last refresh: Today at 3:00 PM')).toBeOnTheScreen();
  });

  it.each([
    ['unreachable', 'Unknown', /can’t be reached/],
    ['timeout', 'Unknown', /too slow/],
    ['serverError', 'Unknown', /having trouble/],
    ['rejected', 'Unknown', /didn’t accept some changes/],
    ['invalidResponse', 'Unknown', /blocking sync/],
    ['restricted', 'Restricted', /no longer works/],
  ] as const)(
    'shows the failure %s as the account state %s, and keeps the refresh time',
    async (failure, expectedState, expectedMessage) => {
      const services = await renderSyncedStatusScreen();
      services.clock.now = new Date('2026-03-09T15:00:00');
      services.syncClient.requestFailure = failure;

      await pressButton('Refresh now');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText(`Cloud account: ${expectedState}`)).toBeOnTheScreen();
      expect(screen.getByLabelText('Last refresh: Today at 12:00 PM')).toBeOnTheScreen();
    },
  );
});

it('shows a change as pending until it is pushed', async () => {
  await renderSyncedApp([MIA, createAchievementRecord()]);
  await logMeal('pear');

  await openSettingsRow('Sync Status');

  expect(screen.getByText('Sync pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pending: 1 change')).toBeOnTheScreen();
  await advanceTime(2000);
  expect(screen.getByLabelText('Pending: No changes')).toBeOnTheScreen();
});

it('copies and shares the sync code, beside a warning', async () => {
  const { textSharing } = await renderSyncedStatusScreen();

  await pressButton('Copy');
  await pressButton('Share');

  expect(screen.getByText(/^Anyone who has this code/)).toBeOnTheScreen();
  expect(textSharing.copyText).toHaveBeenCalledWith(SYNC_CODE);
  expect(textSharing.shareText).toHaveBeenCalledWith(SYNC_CODE);
});

describe('"Delete cloud copy"', () => {
  it('erases the server records, forgets the id and keeps the log', async () => {
    const services = await renderSyncedStatusScreen();

    await pressButton('Delete cloud copy');
    await pressButton('Delete');

    expect(screen.getByText(SYNC_OFF_TITLE)).toBeOnTheScreen();
    expect(getCloudInstall(services).isRevoked).toBe(true);
    expect(services.secureStorage.items.size).toBe(0);
    expect(await readStoredTrials(services)).toHaveLength(1);
  });

  it('shows a failure and keeps the id while offline', async () => {
    const services = await renderSyncedStatusScreen();
    services.syncClient.requestFailure = 'unreachable';

    await pressButton('Delete cloud copy');
    await pressButton('Delete');

    expect(screen.getByText(/^We couldn’t confirm the deletion/)).toBeOnTheScreen();
    expect([...services.secureStorage.items.values()]).toEqual([INSTALL_ID]);
  });
});

it('warns on Home about a revoked id, which can be forgotten to start again', async () => {
  const services = await renderSyncedApp();
  getCloudInstall(services).revoke();
  await setAppState('active');

  await pressButton(/^Sync has stopped/);
  await pressButton('Forget this sync code');
  await pressButton('Forget code');
  await pressButton('Turn on sync');
  await pressButton('Turn on');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(services.syncClient.pushRecords).toHaveBeenLastCalledWith(
    expect.not.stringContaining(INSTALL_ID),
    expect.objectContaining({ babies: [MIA] }),
  );
});

it('turns sync off and asks to link again when the id is missing at launch', async () => {
  const services = await renderSyncedApp();
  services.secureStorage.items.clear();

  await restartApp(services);
  await pressButton(/^Sync has stopped/);

  expect(screen.getByText('Link this phone again')).toBeOnTheScreen();
  expect(getControl('switch', 'Cloud sync')).not.toBeChecked();
  expect(getCounts('On this phone')).toMatchObject({ Babies: 1 });
});
