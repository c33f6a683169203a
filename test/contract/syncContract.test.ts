import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { buildPushBatches } from '@/domain/pushBatches';
import type { AnyRecord, SyncedSettings } from '@/domain/records';
import { createTombstone, groupRecordsByType, listRecords } from '@/domain/recordSet';
import { EPOCH_TIMESTAMP } from '@/domain/timestamp';
import { createHttpSyncClient } from '@/services/sync/httpSyncClient';
import type { PullResponse, SyncClient, SyncResult } from '@/services/sync/syncClient';
import { createMemoryServer } from '@dev/memoryServer/createMemoryServer';

import { startLoopbackServer, type RunningServer } from '../loopbackServer';
import { PROPERTY_PARAMETERS } from '../propertyParameters';
import { backupContentArbitrary } from '../recordArbitraries';
import { createAchievementRecord, createBabyRecord, createTrialRecord } from '../recordBuilders';
import { sortRecords } from '../storeDevice';
import { startFlaskServer } from './flaskServer';

const EARLIER = '2026-03-02T00:00:00.000Z';
const LATER = '2026-03-02T00:00:00.001Z';
const EMPTY_BATCH = { babies: [], trials: [], achievements: [], settings: null };
const EMPTY_PAGE = { ...EMPTY_BATCH, tombstones: [], hasMore: false };

const baby = createBabyRecord();
const trial = createTrialRecord();
const achievement = createAchievementRecord();
const deletedBaby = { ...baby, deleted: true, updatedAt: EARLIER };
const reaction = { possibleReaction: true, reactionNotes: 'Rash', reactionUpdatedAt: EARLIER };
const flaggedTrial = { ...trial, ...reaction, updatedAt: EARLIER };
const editedTrial = { ...trial, notes: 'Edited', updatedAt: LATER };
const clearedTrial = { ...trial, reactionUpdatedAt: LATER, updatedAt: LATER };
const deletedTrial = { ...trial, deleted: true, updatedAt: EARLIER };

function unwrapResult<Data>(result: SyncResult<Data>): Data {
  if (!result.ok) throw new Error(`Request returned failure=${result.failure}`);
  return result.data;
}

describe.each([
  ['the in-memory server', () => startLoopbackServer(createMemoryServer())],
  ['Flask', startFlaskServer],
])('%s', (_serverName, startServer) => {
  let server: RunningServer;
  let client: SyncClient;
  let installId: string;

  beforeAll(async () => {
    server = await startServer();
    client = createHttpSyncClient(server.url);
  });
  afterAll(() => server.stop());
  beforeEach(() => void (installId = randomUUID()));
  afterEach(() => client.deleteCloudCopy(installId));

  async function pushRecords(records: AnyRecord[], settings: SyncedSettings | null = null) {
    for (const batch of buildPushBatches(records, settings))
      unwrapResult(await client.pushRecords(installId, batch));
  }

  async function pullPage(cursor: string | null = null): Promise<PullResponse> {
    return unwrapResult(await client.pullRecords(installId, cursor));
  }

  it('counts the received records, settings included', async () => {
    const settings = { themeId: 'plum', updatedAt: EPOCH_TIMESTAMP };
    const batch = { ...groupRecordsByType([baby, trial, achievement]), settings };
    expect(unwrapResult(await client.pushRecords(installId, batch))).toEqual({ receivedCount: 4 });
  });

  it('returns an empty page to another install', async () => {
    await pushRecords([baby]);
    expect(await client.pullRecords(randomUUID(), null)).toMatchObject({ data: EMPTY_PAGE });
  });

  it('changes nothing on a repeated push', async () => {
    await pushRecords([baby, flaggedTrial]);
    const { cursor } = await pullPage();
    await pushRecords([baby, flaggedTrial]);
    expect(await pullPage(cursor)).toEqual({ ...EMPTY_PAGE, cursor });
  });

  it.each([
    ['accepts a newer version', trial, editedTrial, editedTrial],
    ['ignores an older version', editedTrial, trial, editedTrial],
    ['keeps the stored version in a tie', trial, { ...trial, notes: 'Tie' }, trial],
    ['ignores an older deletion', editedTrial, deletedTrial, editedTrial],
    ['replaces a tombstone with a newer version', deletedTrial, editedTrial, editedTrial],
    [
      'keeps a reaction after a stale edit',
      flaggedTrial,
      editedTrial,
      { ...editedTrial, ...reaction },
    ],
    ['lets a newer change clear a reaction', flaggedTrial, clearedTrial, clearedTrial],
  ])('%s', async (_description, storedTrial, pushedTrial, expected) => {
    await pushRecords([storedTrial]);
    await pushRecords([pushedTrial]);
    expect(await pullPage()).toMatchObject({ trials: [expected], tombstones: [] });
  });

  it('delivers a reaction that arrives after a newer edit was pulled', async () => {
    await pushRecords([editedTrial]);
    const { cursor } = await pullPage();
    await pushRecords([flaggedTrial]);
    expect((await pullPage(cursor)).trials).toEqual([{ ...editedTrial, ...reaction }]);
  });

  it('keeps a tombstone in a tie', async () => {
    await pushRecords([deletedTrial]);
    await pushRecords([flaggedTrial]);
    expect(await pullPage()).toMatchObject({
      trials: [],
      tombstones: [createTombstone(deletedTrial)],
    });
  });

  it('keeps the newest settings', async () => {
    await pushRecords([], { themeId: 'plum', updatedAt: LATER });
    await pushRecords([], { themeId: 'mango', updatedAt: EARLIER });
    expect((await pullPage()).settings).toEqual({ themeId: 'plum', updatedAt: LATER });
  });

  it('turns the earlier and later records of a deleted baby into tombstones', async () => {
    await pushRecords([baby, achievement]);
    await pushRecords([deletedBaby]);
    await pushRecords([editedTrial]);

    const page = await pullPage();

    expect(page).toMatchObject(EMPTY_BATCH);
    expect(new Set(page.tombstones)).toEqual(
      new Set([deletedBaby, achievement, editedTrial].map(createTombstone)),
    );
  });

  it('returns each record once across pages', async () => {
    const trials = Array.from({ length: 1200 }, () => createTrialRecord());
    await pushRecords(trials);

    const firstPage = await pullPage();
    const lastPage = await pullPage(firstPage.cursor);

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect(sortRecords([...firstPage.trials, ...lastPage.trials])).toEqual(sortRecords(trials));
  });

  it('returns unchanged any record that the app accepts', async () => {
    const property = fc.asyncProperty(backupContentArbitrary, async (content) => {
      await client.deleteCloudCopy(installId);
      installId = randomUUID();
      const settings = { themeId: content.settings.themeId, updatedAt: content.settings.updatedAt };
      await pushRecords(listRecords(content), settings);

      const page = await pullPage();

      expect(sortRecords(listRecords(page))).toEqual(sortRecords(listRecords(content)));
      expect(page.settings).toEqual(settings);
    });
    await fc.assert(property, PROPERTY_PARAMETERS);
  });

  it('accepts the largest push that the app can build', async () => {
    // JSON spends 6 bytes on a control character, more than on any other code point.
    const createText = (length: number) => '\u0001'.repeat(length);
    const fields = {
      ...reaction,
      trialNumber: 99,
      foodId: createText(64),
      dishName: createText(60),
      notes: createText(500),
      reactionNotes: createText(500),
    };
    await pushRecords(Array.from({ length: 500 }, () => createTrialRecord(fields)));
    expect((await pullPage()).trials).toHaveLength(500);
  });

  it('revokes the install on a deletion, which can be repeated', async () => {
    await pushRecords([baby]);
    expect(await client.deleteCloudCopy(installId)).toMatchObject({ ok: true });
    expect(await client.deleteCloudCopy(installId)).toMatchObject({ ok: true });
    expect(await client.pullRecords(installId, null)).toMatchObject({ failure: 'restricted' });
    expect(await client.pushRecords(installId, EMPTY_BATCH)).toMatchObject({
      failure: 'restricted',
    });
  });

  it('answers 401 without an install id', async () => {
    const response = await fetch(`${server.url}/sync/pull`);
    expect(await response.json()).toMatchObject({
      status: 401,
      errors: [{ field: 'X-Install-Id' }],
    });
  });

  it('rejects a malformed cursor', async () => {
    expect(await client.pullRecords(installId, 'yesterday')).toMatchObject({ failure: 'rejected' });
  });

  it.each([
    [400, 'body', '{'],
    [413, 'body', JSON.stringify({ ...EMPTY_BATCH, trials: Array(501).fill(trial) })],
    [
      422,
      'trials.1.date',
      JSON.stringify({ ...EMPTY_BATCH, trials: [trial, { ...trial, date: '2026-02-30' }] }),
    ],
  ])('answers %i for an invalid %s and stores nothing', async (status, field, body) => {
    const headers = { 'Content-Type': 'application/json', 'X-Install-Id': installId };
    const response = await fetch(`${server.url}/sync/push`, { method: 'POST', headers, body });

    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({ status, errors: [{ field }] });
    expect(await pullPage()).toMatchObject(EMPTY_PAGE);
  });

  it('lets the preview send the install id from another origin', async () => {
    const { headers } = await fetch(`${server.url}/sync`, {
      method: 'OPTIONS',
      headers: {
        Origin: 'http://localhost:8082',
        'Access-Control-Request-Method': 'DELETE',
        'Access-Control-Request-Headers': 'X-Install-Id',
      },
    });
    expect(headers.get('Access-Control-Allow-Headers')).toContain('X-Install-Id');
    expect(headers.get('Access-Control-Allow-Methods')).toContain('DELETE');
  });
});
