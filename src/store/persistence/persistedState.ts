import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { achievementSchema, babySchema, backupContentSchema, trialSchema } from '@/domain/records';
import type { TrialHistory, TrialIndex } from '@/domain/trialIndex';

import { outboxStateSchema } from '../outboxSlice';
import { settingsStateSchema } from '../settingsSlice';
import { syncStateSchema } from '../syncSlice';

/** A change to `persistedStateSchema` needs a new version and a migration in `deserializeState`. */
export const PERSISTED_STATE_VERSION = 1;

const persistedStateSchema = z.object({
  babies: z.array(babySchema),
  trials: z.record(z.string(), z.array(trialSchema)),
  achievements: z.array(achievementSchema),
  settings: settingsStateSchema,
  outbox: outboxStateSchema,
  sync: syncStateSchema,
  importUndo: z.nullable(backupContentSchema),
});

const envelopeSchema = z.object({
  version: z.literal(PERSISTED_STATE_VERSION),
  state: persistedStateSchema,
});

export type PersistedState = z.infer<typeof persistedStateSchema>;

export const PERSISTED_SLICE_NAMES = persistedStateSchema.keyof().options;

export function pickPersistedSlices(state: PersistedState): PersistedState {
  const entries = PERSISTED_SLICE_NAMES.map((name) => [name, state[name]]);
  return Object.fromEntries(entries) as PersistedState;
}

/** Memoized on `history`, so that a write serializes only the histories that changed. */
const serializeHistoryEntry = weakMapMemoize(
  (key: string, history: TrialHistory): string =>
    `${JSON.stringify(key)}:${JSON.stringify(history)}`,
);

function serializeTrialIndex(index: TrialIndex): string {
  const entries = Object.entries(index).map(([key, history]) =>
    serializeHistoryEntry(key, history),
  );
  return `{${entries.join()}}`;
}

/** Returns the JSON of `{ version, state }`. */
export function serializeState(state: PersistedState): string {
  const entries = PERSISTED_SLICE_NAMES.map((name) => {
    const json =
      name === 'trials' ? serializeTrialIndex(state.trials) : JSON.stringify(state[name]);
    return `"${name}":${json}`;
  });
  return `{"version":${PERSISTED_STATE_VERSION},"state":{${entries.join()}}}`;
}

/** Throws if `json` is malformed, has another structure or has an unknown version. */
export function deserializeState(json: string): PersistedState {
  return envelopeSchema.parse(JSON.parse(json)).state;
}

export function hasSameSlices(first: PersistedState, second: PersistedState | undefined): boolean {
  return PERSISTED_SLICE_NAMES.every((name) => first[name] === second?.[name]);
}
