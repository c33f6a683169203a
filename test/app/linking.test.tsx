import { screen } from '@testing-library/react-native';

import type { AnyRecord } from '@/domain/records';
import type { FakeServices } from '@test/fakes/fakeServices';
import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';

import { createReactionTrial, LEO, MIA } from './support/fixtures';
import { getCloudRecords, INSTALL_ID, pushFromOtherPhone, SYNC_CODE } from './support/linkedPhones';
import { getButton, getCounts, getHeading } from './support/queries';
import { readStoredRecords, renderApp } from './support/renderApp';
import { enterText, openSettingsRow, pressButton, pressControl } from './support/userActions';

const CLOUD_MIA = createBabyRecord({ id: 'c0000000-0000-4000-8000-000000000001', name: 'Amelia' });
const CLOUD_TWIN = createBabyRecord({ id: 'c0000000-0000-4000-8000-000000000002', name: 'Noah' });

async function submitSyncCode(syncCode: string): Promise<void> {
  await pressButton(/^Link to another phone/);
  await enterText('Sync code', syncCode);
  await pressButton('Continue');
}

/** The phone holds Mia, with a possible reaction to egg. */
async function renderLinkPreview(cloudRecords: AnyRecord[]): Promise<FakeServices> {
  const services = await renderApp([MIA, createReactionTrial({ foodId: 'egg' })]);
  pushFromOtherPhone(services, cloudRecords);
  await openSettingsRow('Sync Status');
  await submitSyncCode(SYNC_CODE);
  return services;
}

it('links from first run with a pasted code, and opens Home with the shared log', async () => {
  const services = await renderApp([]);
  pushFromOtherPhone(services, [MIA, createReactionTrial()]);
  services.textSharing.pasteText.mockResolvedValueOnce(` ${INSTALL_ID}\n`);

  for (const buttonName of ['Link to another phone', 'Paste', 'Continue', 'Link this phone'])
    await pressButton(buttonName);

  expect(getHeading('Mia’s first foods')).toBeOnTheScreen();
  expect(getCounts()).toMatchObject({ 'Possible reactions': 1 });
});

it.each([
  ['is malformed', '1A2B 3C4D', /^A sync code has 32 characters/],
  ['holds no baby', SYNC_CODE, /^No babies found for this code/],
])('refuses a code that %s', async (_description, syncCode, expectedMessage) => {
  const services = await renderApp([]);

  await submitSyncCode(syncCode);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.secureStorage.items.size).toBe(0);
});

it('reports no network, and accepts the same code after reconnecting', async () => {
  const services = await renderApp([]);
  pushFromOtherPhone(services, [LEO]);
  services.syncClient.requestFailure = 'unreachable';

  await submitSyncCode(SYNC_CODE);
  expect(screen.getByText(/^The cloud can’t be reached/)).toBeOnTheScreen();
  services.syncClient.requestFailure = null;
  await pressButton('Continue');

  expect(getButton('Link this phone')).toBeEnabled();
});

it('shows the babies of a code without adopting it or sending a record', async () => {
  const services = await renderLinkPreview([LEO]);

  expect(screen.getByText('Leo')).toBeOnTheScreen();
  expect(services.secureStorage.items.size).toBe(0);
  expect(services.syncClient.pushRecords).not.toHaveBeenCalled();
});

it('merges the logs of different children', async () => {
  const services = await renderLinkPreview([LEO, createTrialRecord({ babyId: LEO.id })]);

  await pressButton('Link this phone');

  expect(getCounts('On this phone')).toEqual({ Babies: 2, Trials: 2, 'Possible reactions': 1 });
  expect(getCloudRecords(services).trials).toHaveLength(2);
});

describe('a cloud baby with the same birth date', () => {
  it('receives the local trials when the user says that it is the same child', async () => {
    const services = await renderLinkPreview([CLOUD_MIA]);
    expect(getButton('Answer the question above')).toBeDisabled();

    await pressControl('radio', 'The same child as Amelia');
    await pressButton('Link this phone');

    const expectedRecords = {
      babies: [{ id: CLOUD_MIA.id }],
      trials: [{ babyId: CLOUD_MIA.id, foodId: 'egg', possibleReaction: true }],
    };
    expect(await readStoredRecords(services)).toMatchObject(expectedRecords);
    expect(getCloudRecords(services)).toMatchObject(expectedRecords);
  });

  it('is picked by name among twins', async () => {
    const services = await renderLinkPreview([CLOUD_TWIN, CLOUD_MIA]);

    await pressControl('radio', 'The same child as Noah');
    await pressControl('radio', 'The same child as Amelia');
    await pressButton('Link this phone');

    expect(await readStoredRecords(services)).toMatchObject({
      babies: [{ name: 'Amelia' }, { name: 'Noah' }],
      trials: [{ babyId: CLOUD_MIA.id }],
    });
  });

  it('stays separate when the user says that it is a different child', async () => {
    const services = await renderLinkPreview([CLOUD_TWIN]);

    await pressControl('radio', 'A different child');
    await pressButton('Link this phone');

    expect(await readStoredRecords(services)).toMatchObject({
      babies: [{ name: 'Mia' }, { name: 'Noah' }],
      trials: [{ babyId: MIA.id }],
    });
  });
});
