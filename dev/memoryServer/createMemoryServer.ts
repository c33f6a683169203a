import { createServer, type IncomingMessage, type Server } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import type { MemoryInstall } from './MemoryInstall';
import { createErrorResponse, routeRequest, type JsonResponse } from './routes';

const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  // The browser preview runs on another origin.
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, DELETE',
  'Access-Control-Allow-Headers': 'Content-Type, X-Install-Id',
};

export interface FaultOptions {
  delayMs?: number;
  /** Answers 503. */
  shouldFail?: boolean;
  /** Answers 403. */
  shouldForbid?: boolean;
}

export function createMemoryServer({
  delayMs,
  shouldFail,
  shouldForbid,
}: FaultOptions = {}): Server {
  const installs = new Map<string, MemoryInstall>();

  async function handleRequest(request: IncomingMessage): Promise<JsonResponse> {
    const body = await buffer(request);
    // A failed CORS preflight would hide the status from the preview.
    if (request.method !== 'OPTIONS') {
      if (delayMs) await setTimeout(delayMs);
      if (shouldFail) return createErrorResponse(503);
      if (shouldForbid) return createErrorResponse(403, 'X-Install-Id');
    }
    return routeRequest(installs, request, body);
  }

  return createServer((request, response) => {
    handleRequest(request).then(
      ({ status, body }) => response.writeHead(status, RESPONSE_HEADERS).end(JSON.stringify(body)),
      (error: Error) => response.destroy(error),
    );
  });
}
