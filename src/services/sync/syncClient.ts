import type { components } from './apiTypes.generated';

export type PushRequest = components['schemas']['PushRequest'];
export type PushResponse = components['schemas']['PushResponse'];
export type PullResponse = components['schemas']['PullResponse'];

export const SYNC_FAILURES = [
  'unreachable',
  'timeout',
  /** HTTP 401 or 403. */
  'restricted',
  /** HTTP 400, 413 or 422: the server refused the content of the request. */
  'rejected',
  /** Any other HTTP error, including 429 and 503. */
  'serverError',
  /** A success status with a body that is not the API's, as from a captive portal. */
  'invalidResponse',
  'secureStorageError',
] as const;

export type SyncFailure = (typeof SYNC_FAILURES)[number];
export type SyncResult<Data> = { ok: true; data: Data } | { ok: false; failure: SyncFailure };

/** No method rejects; every failure is a `SyncResult`. */
export interface SyncClient {
  pushRecords(installId: string, request: PushRequest): Promise<SyncResult<PushResponse>>;
  pullRecords(installId: string, cursor: string | null): Promise<SyncResult<PullResponse>>;
  deleteCloudCopy(installId: string): Promise<SyncResult<unknown>>;
}
