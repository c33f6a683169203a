import { setTimeout } from 'node:timers/promises';

import { startLoopbackServer } from '@test/loopbackServer';

import { createMemoryServer, type FaultOptions } from './createMemoryServer';

jest.mock('node:timers/promises', () => ({ setTimeout: jest.fn() }));

async function fetchStatus(options: FaultOptions, method: string): Promise<number> {
  const server = await startLoopbackServer(createMemoryServer(options));
  const response = await fetch(`${server.url}/health`, { method }).finally(server.stop);
  return response.status;
}

describe('createMemoryServer', () => {
  it.each([
    [{ shouldFail: true }, 503],
    [{ shouldForbid: true }, 403],
  ])('with %j answers %i, except to a CORS preflight', async (options, expected) => {
    expect(await fetchStatus(options, 'GET')).toBe(expected);
    expect(await fetchStatus(options, 'OPTIONS')).toBe(204);
  });

  it('answers after delayMs', async () => {
    expect(await fetchStatus({ delayMs: 12_000 }, 'GET')).toBe(200);
    expect(setTimeout).toHaveBeenCalledWith(12_000);
  });
});
