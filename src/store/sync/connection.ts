import type { SyncFailure } from '@/services/sync/syncClient';

/** The key of the install id in secure storage. */
export const INSTALL_ID_KEY = 'installId';

/** What the requests of one refresh share. */
export interface SyncConnection {
  installId: string;
  /** Whether sync was switched off, relinked or reset by an import since the refresh began. */
  isStale: () => boolean;
}

export type RefreshOutcome = 'succeeded' | 'discarded' | SyncFailure;
