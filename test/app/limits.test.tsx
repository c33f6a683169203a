import { screen } from '@testing-library/react-native';

import { createBabyRecord } from '@test/recordBuilders';

import { createTrialHistory, LEO, MIA } from './support/fixtures';
import { readStoredState, renderApp } from './support/renderApp';
import { addBaby, logMeal } from './support/userActions';

it('refuses a 51st baby and keeps the form open', async () => {
  const babies = Array.from({ length: 50 }, (_, index) =>
    createBabyRecord({ id: `baby-${index}` }),
  );
  const services = await renderApp(babies);

  await addBaby(services, 'Leo');

  expect(screen.getByText(/^The log holds up to 50 babies/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leo');
  expect((await readStoredState(services)).babies).toHaveLength(50);
});

it('refuses a meal that would exceed 50,000 trials and keeps the form open', async () => {
  const services = await renderApp([MIA, LEO, ...createTrialHistory(49_999, { babyId: LEO.id })]);
  services.keyValueStorage.setItem.mockClear();

  await logMeal('tomato beef');

  expect(screen.getByText(/^The log holds up to 50,000 trials/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('tomato beef');
  expect(services.keyValueStorage.setItem).not.toHaveBeenCalled();
});
