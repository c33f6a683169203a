import type { PushBatch } from '@/domain/pushBatches';
import type { SyncClient, SyncFailure, SyncResult } from '@/services/sync/syncClient';
import { MemoryInstall } from '@dev/memoryServer/MemoryInstall';

/** The server's state, by install id. Clients that share one are linked through it. */
export type FakeCloud = Map<string, MemoryInstall>;

export function createFakeSyncClient(cloud: FakeCloud = new Map()) {
  async function respond<Data>(
    installId: string,
    getData: (install: MemoryInstall) => Data,
  ): Promise<SyncResult<Data>> {
    if (client.requestFailure) return { ok: false, failure: client.requestFailure };
    const install = cloud.get(installId) ?? new MemoryInstall();
    cloud.set(installId, install);
    if (install.isRevoked) return { ok: false, failure: 'restricted' };
    const data = getData(install);
    await client.beforeResponse?.();
    return client.responseFailure
      ? { ok: false, failure: client.responseFailure }
      : { ok: true, data };
  }

  const client = {
    cloud,
    pageSize: 1000,
    /** Fails each request before it reaches the server. */
    requestFailure: null as SyncFailure | null,
    /** Fails each request after the server has processed it. */
    responseFailure: null as SyncFailure | null,
    /** Runs after the server has processed a request and before the app receives the response. */
    beforeResponse: undefined as (() => unknown) | undefined,
    pushRecords: jest.fn<
      ReturnType<SyncClient['pushRecords']>,
      Parameters<SyncClient['pushRecords']>
    >((installId, request) => respond(installId, (install) => install.push(request as PushBatch))),
    pullRecords: jest.fn<
      ReturnType<SyncClient['pullRecords']>,
      Parameters<SyncClient['pullRecords']>
    >((installId, cursor): ReturnType<SyncClient['pullRecords']> =>
      respond(installId, (install) => install.pull(cursor, client.pageSize)),
    ),
    deleteCloudCopy: jest.fn((installId: string) =>
      respond(installId, (install) => install.revoke()),
    ),
  };
  return client;
}
