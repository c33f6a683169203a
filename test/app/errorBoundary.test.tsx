import type { FakeServices } from '@test/fakes/fakeServices';

import { takeConsoleMessages } from './support/environment';
import { getButton, getHeading } from './support/queries';
import { renderApp } from './support/renderApp';
import { logMeal, pressButton, pressControl } from './support/userActions';

const RENDER_ERROR = new Error('DatePicker failed to render');

async function renderAppAndCrash(): Promise<FakeServices> {
  const services = await renderApp();
  services.DatePicker = () => {
    throw RENDER_ERROR;
  };
  await logMeal('pear');
  await pressButton('Quick Add');
  await pressControl('radio', 'Other day');
  // React logs each error that a boundary catches.
  expect(takeConsoleMessages()).toEqual([expect.stringContaining(RENDER_ERROR.message)]);
  return services;
}

it('reports a render error once and shows the error screen', async () => {
  const services = await renderAppAndCrash();

  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  expect(services.crashReporter.reportedErrors).toEqual([RENDER_ERROR]);
});

it('returns to Home with the log intact', async () => {
  await renderAppAndCrash();

  await pressButton('Back to Home');

  expect(getButton(/^pear, Today/)).toBeOnTheScreen();
});
