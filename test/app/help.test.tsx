import { screen } from '@testing-library/react-native';

import { getHeading } from './support/queries';
import { renderApp } from './support/renderApp';
import { openSettingsRow } from './support/userActions';

it('explains the statuses, the medical limits, the atlas and sync, before any baby exists', async () => {
  await renderApp([]);

  await openSettingsRow('Help & Disclaimer');

  for (const status of ['Untried', 'In progress', 'Checked', 'Possible reaction']) {
    expect(screen.getByText(status)).toBeOnTheScreen();
  }
  expect(screen.getByText(/no diagnosis, treatment advice or allergy risk/)).toBeOnTheScreen();
  expect(screen.getByText(/pediatrician or allergist/)).toBeOnTheScreen();
  for (const title of ['About the food atlas', 'How sync behaves', 'What leaves this phone']) {
    expect(getHeading(title)).toBeOnTheScreen();
  }
});
