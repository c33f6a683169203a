import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import type { RecordKey } from '@/domain/recordSet';
import type { Timestamp } from '@/domain/timestamp';
import { SYNC_FAILURES, type SyncFailure } from '@/services/sync/syncClient';

import { recordsPulled, recordsReplaced } from './recordActions';

export const syncStateSchema = z.object({
  isEnabled: z.boolean(),
  /** Whether secure storage holds an install id. The id itself never enters the store. */
  hasInstallId: z.boolean(),
  /** True after sync was turned off because the install id was missing. */
  needsRelink: z.boolean(),
  /** A reply is discarded unless this has the value that it had when the request was made. */
  generation: z.number(),
  cursor: z.string().nullable(),
  accountStatus: z.enum(['available', 'noAccount', 'restricted', 'unknown']),
  lastRefreshAt: z.string().nullable(),
  lastError: z.nullable(z.enum(SYNC_FAILURES)),
});

type SyncState = z.infer<typeof syncStateSchema>;

const initialState: SyncState = {
  isEnabled: false,
  hasInstallId: false,
  needsRelink: false,
  generation: 0,
  cursor: null,
  accountStatus: 'noAccount',
  lastRefreshAt: null,
  lastError: null,
};

function resetSync({ generation }: SyncState): SyncState {
  return { ...initialState, generation: generation + 1 };
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** `recordKeys` lists every live record, for the outbox to mark pending. */
    syncEnabled: (sync, _action: PayloadAction<{ recordKeys: RecordKey[] }>): SyncState => ({
      ...resetSync(sync),
      isEnabled: true,
      hasInstallId: true,
      accountStatus: 'unknown',
      lastRefreshAt: sync.lastRefreshAt,
    }),
    syncDisabled: (sync): SyncState => ({
      ...resetSync(sync),
      hasInstallId: sync.hasInstallId,
      lastRefreshAt: sync.lastRefreshAt,
    }),
    installIdRemoved: (sync, action: PayloadAction<{ needsRelink: boolean }>): SyncState => ({
      ...resetSync(sync),
      ...action.payload,
    }),
    refreshSucceeded(sync, action: PayloadAction<Timestamp>) {
      sync.accountStatus = 'available';
      sync.lastRefreshAt = action.payload;
      sync.lastError = null;
    },
    refreshFailed(sync, { payload: failure }: PayloadAction<SyncFailure>) {
      sync.accountStatus = failure === 'restricted' ? 'restricted' : 'unknown';
      sync.lastError = failure;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(recordsPulled, (sync, action) => {
      sync.cursor = action.payload.cursor;
    });
    // An import overwrites whatever was pulled during its write, so that has to be pulled again.
    builder.addCase(recordsReplaced, (sync) => {
      sync.generation += 1;
      sync.cursor = null;
    });
  },
});

export const { syncEnabled, syncDisabled, installIdRemoved, refreshSucceeded, refreshFailed } =
  syncSlice.actions;
