import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

import { advanceTime, delayNextCall, setAppState } from './support/environment';
import { createReactionTrial, LEO_BACKUP_TEXT, MIA } from './support/fixtures';
import { pushFromOtherPhone, renderSyncedApp } from './support/linkedPhones';
import { getCounts, getHeading } from './support/queries';
import {
  launchApp,
  readStoredTrials,
  renderApp,
  restartApp,
  storeRecords,
} from './support/renderApp';
import {
  confirmImport,
  logMeal,
  pickBackupFile,
  pressButton,
  startMeal,
} from './support/userActions';

describe('a failed load', () => {
  async function renderLoadFailure(): Promise<FakeServices> {
    const services = createFakeServices();
    await storeRecords(services, [MIA, createReactionTrial()]);
    services.keyValueStorage.shouldFailReads = true;
    services.keyValueStorage.setItem.mockClear();
    await launchApp(services);
    return services;
  }

  it('shows its own screen and writes nothing, also after a failed Retry', async () => {
    const services = await renderLoadFailure();

    await pressButton('Retry');
    await setAppState('background');

    expect(getHeading('We couldn’t open your log')).toBeOnTheScreen();
    expect(screen.getByText('The log still can’t be opened.')).toBeOnTheScreen();
    expect(services.keyValueStorage.setItem).not.toHaveBeenCalled();
  });

  it('opens the log when Retry succeeds', async () => {
    const services = await renderLoadFailure();
    services.keyValueStorage.shouldFailReads = false;

    await pressButton('Retry');

    expect(getCounts()).toMatchObject({ 'Possible reactions': 1 });
  });

  it('pulls the changes of linked phones when Retry succeeds', async () => {
    const services = await renderSyncedApp();
    services.keyValueStorage.shouldFailReads = true;
    await restartApp(services);
    pushFromOtherPhone(services, [createReactionTrial()]);
    services.keyValueStorage.shouldFailReads = false;

    await pressButton('Retry');

    expect(getCounts()).toMatchObject({ 'Possible reactions': 1 });
  });

  it('restores a backup, after which new trials are stored', async () => {
    const services = await renderLoadFailure();

    await pickBackupFile(services, LEO_BACKUP_TEXT);
    expect(screen.getByText(/Replacing it erases it for good/)).toBeOnTheScreen();
    await confirmImport();
    await logMeal('rice');

    services.keyValueStorage.shouldFailReads = false;
    await restartApp(services);
    expect(getCounts()).toMatchObject({ Checked: 1, 'In progress': 1, 'Possible reactions': 1 });
  });
});

describe('a failed write', () => {
  const BANNER_TITLE = 'Your latest changes aren’t saved yet';

  async function logMealWithWriteFailure(): Promise<FakeServices> {
    const services = await renderApp();
    services.keyValueStorage.shouldFailWrites = true;
    await logMeal('pear');
    return services;
  }

  it('shows the change and a banner, with no "saved" toast or haptic', async () => {
    const services = await logMealWithWriteFailure();

    expect(getCounts()).toMatchObject({ 'In progress': 1 });
    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Trial saved')).toBeNull();
    expect(services.haptics.playSuccess).not.toHaveBeenCalled();
  });

  it.each([
    ['on Retry', () => pressButton('Retry')],
    ['after five seconds', () => advanceTime(5000)],
    ['on entering the background', () => setAppState('background')],
  ])('is retried %s', async (_description, triggerRetry) => {
    const services = await logMealWithWriteFailure();
    services.keyValueStorage.shouldFailWrites = false;

    await triggerRetry();

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
    expect(await readStoredTrials(services)).toMatchObject([{ foodId: 'pear' }]);
  });

  it('keeps the text of an open form when its banner disappears', async () => {
    const services = await logMealWithWriteFailure();
    await startMeal('rice');
    services.keyValueStorage.shouldFailWrites = false;

    await pressButton('Retry');

    expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('rice');
  });
});

it('shows a change at once, and the "saved" toast only when a slow write ends', async () => {
  const services = await renderApp();
  delayNextCall(services.keyValueStorage.setItem, 1000);

  await logMeal('pear');

  expect(getCounts()).toMatchObject({ 'In progress': 1 });
  expect(screen.queryByText('Trial saved')).toBeNull();
  await advanceTime(1000);
  expect(screen.getByText('Trial saved')).toBeOnTheScreen();
});
