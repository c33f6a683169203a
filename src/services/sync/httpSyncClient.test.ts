import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';

import { startLoopbackServer, type RunningServer } from '@test/loopbackServer';
import { createTrialRecord } from '@test/recordBuilders';

import { createHttpSyncClient } from './httpSyncClient';
import type { SyncClient } from './syncClient';

const INSTALL_ID = '0a1b2c3d-4e5f-4a6b-8c7d-9e0f1a2b3c4d';
const EMPTY_BATCH = { babies: [], trials: [], achievements: [], settings: null };
const PORTAL_PAGE = '<html>Sign in to Wi-Fi</html>';

const handleRequest = jest.fn<unknown, [IncomingMessage, ServerResponse]>();
let server: RunningServer;
let client: SyncClient;

beforeEach(async () => {
  server = await startLoopbackServer(createServer(handleRequest));
  client = createHttpSyncClient(server.url);
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stop();
});

function setResponse(status: number, body = ''): void {
  handleRequest.mockImplementation((_request, response) => response.writeHead(status).end(body));
}

describe('createHttpSyncClient', () => {
  it.each([
    [null, '/sync/pull'],
    ['a+b', '/sync/pull?since=a%2Bb'],
  ])('with cursor=%s requests %s and sends the install id as a header', async (cursor, url) => {
    setResponse(503);
    await client.pullRecords(INSTALL_ID, cursor);

    const [request] = handleRequest.mock.lastCall!;
    expect([request.url, request.headers['x-install-id']]).toEqual([url, INSTALL_ID]);
  });

  it.each([
    [400, 'rejected'],
    [401, 'restricted'],
    [403, 'restricted'],
    [404, 'serverError'],
    [413, 'rejected'],
    [422, 'rejected'],
    [429, 'serverError'],
    [503, 'serverError'],
  ])('maps status %i to %s', async (status, failure) => {
    setResponse(status);
    expect(await client.pushRecords(INSTALL_ID, EMPTY_BATCH)).toEqual({ ok: false, failure });
  });

  it.each([
    [200, PORTAL_PAGE],
    [200, '{}'],
    [204, ''],
  ])('maps status %i with the body %j to invalidResponse', async (status, body) => {
    setResponse(status, body);
    const expected = { ok: false, failure: 'invalidResponse' };
    expect(await client.pushRecords(INSTALL_ID, EMPTY_BATCH)).toEqual(expected);
    expect(await client.pullRecords(INSTALL_ID, null)).toEqual(expected);
  });

  it('does not accept a captive portal page as a deletion', async () => {
    setResponse(200, PORTAL_PAGE);
    expect(await client.deleteCloudCopy(INSTALL_ID)).toMatchObject({ failure: 'invalidResponse' });
  });

  it('refuses a page with one invalid record', async () => {
    const trials = [createTrialRecord(), createTrialRecord({ date: '2026-02-30' })];
    setResponse(
      200,
      JSON.stringify({ ...EMPTY_BATCH, trials, tombstones: [], cursor: 'a', hasMore: false }),
    );
    expect(await client.pullRecords(INSTALL_ID, null)).toMatchObject({
      failure: 'invalidResponse',
    });
  });

  it('maps a dropped connection to unreachable', async () => {
    handleRequest.mockImplementation((request) => request.socket.destroy());
    expect(await client.pullRecords(INSTALL_ID, null)).toMatchObject({ failure: 'unreachable' });
  });

  it.each([
    [9999, { ok: true, data: { receivedCount: 0 } }],
    [10_000, { ok: false, failure: 'timeout' }],
  ])('with a response after %i ms of fake time returns %j', async (delayMs, expected) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    handleRequest.mockImplementation((_request, response) => {
      jest.advanceTimersByTime(delayMs);
      response.end('{"receivedCount":0}');
    });
    expect(await client.pushRecords(INSTALL_ID, EMPTY_BATCH)).toEqual(expected);
  });
});
