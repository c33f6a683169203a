import * as z from 'zod/mini';

import { achievementSchema, babySchema, backupContentSchema, trialSchema } from '@/domain/records';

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

export const PERSISTED_SLICE_NAMES = z.keyof(persistedStateSchema).options;

export function pickPersistedSlices(state: PersistedState): PersistedState {
  const entries = PERSISTED_SLICE_NAMES.map((name) => [name, state[name]]);
  return Object.fromEntries(entries) as PersistedState;
}

export function serializeState(state: PersistedState): string {
  return JSON.stringify({ version: PERSISTED_STATE_VERSION, state: pickPersistedSlices(state) });
}

/** Throws if `json` is malformed, has another structure or has an unknown version. */
export function deserializeState(json: string): PersistedState {
  return envelopeSchema.parse(JSON.parse(json)).state;
}

export function hasSameSlices(first: PersistedState, second: PersistedState | undefined): boolean {
  return PERSISTED_SLICE_NAMES.every((name) => first[name] === second?.[name]);
}
