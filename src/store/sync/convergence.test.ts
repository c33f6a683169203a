import * as fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '@test/propertyParameters';
import { getRecords, getTrials } from '@test/storeDevice';
import { ADDITIVE_OPERATIONS, ALL_OPERATIONS, type OperationName } from '@test/syncOperations';
import { runScenario, type Operation } from '@test/syncSimulation';

import { selectSyncedSettings } from './syncSelectors';

function createScenarioArbitrary(operations: object): fc.Arbitrary<Operation[]> {
  const operationArbitrary = fc.record({
    name: fc.constantFrom(...(Object.keys(operations) as OperationName[])),
    deviceIndex: fc.nat(2),
    choice: fc.nat(59),
    shouldRefresh: fc.boolean(),
  });
  return fc.array(operationArbitrary, { maxLength: 60, size: 'max' });
}

// Without redux-persist's timer, a device stores its state only when an operation flushes it.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('three linked devices', () => {
  it('converge with nothing pending after any sequence of operations', async () => {
    const property = fc.asyncProperty(createScenarioArbitrary(ALL_OPERATIONS), async (scenario) => {
      const { devices, newDevice } = await runScenario(scenario);

      for (const device of devices) {
        const state = device.getState();
        expect(getRecords(device)).toEqual(getRecords(newDevice));
        expect(selectSyncedSettings(state)).toEqual(selectSyncedSettings(newDevice.getState()));
        expect(state.outbox).toMatchObject({ pendingRecordKeys: [], softDeletedRecords: [] });
      }
    });
    await fc.assert(property, PROPERTY_PARAMETERS);
  });

  it('keep every trial and reaction when no operation removes one', async () => {
    const scenarioArbitrary = createScenarioArbitrary(ADDITIVE_OPERATIONS);
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { devices, trialIds, flaggedTrialIds } = await runScenario(scenario);

      for (const trials of devices.map(getTrials)) {
        const flaggedTrials = trials.filter((trial) => trial.possibleReaction);
        expect(new Set(trials.map(({ id }) => id))).toEqual(trialIds);
        expect(new Set(flaggedTrials.map(({ id }) => id))).toEqual(flaggedTrialIds);
      }
    });
    await fc.assert(property, PROPERTY_PARAMETERS);
  });
});
