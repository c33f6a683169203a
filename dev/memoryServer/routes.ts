import { STATUS_CODES, type IncomingMessage } from 'node:http';

import type { z } from 'zod/v3';

import { createOptionalSchema, timestampSchema, uuidSchema } from '@/domain/externalRecords';
import { MAX_PUSH_RECORD_COUNT } from '@/domain/limits';
import { listRecords } from '@/domain/recordSet';
import { syncedRecordsSchema } from '@/services/sync/responseSchemas';

import { MemoryInstall } from './MemoryInstall';

const MAX_BODY_BYTES = 4 * 1024 * 1024;
const PULL_PAGE_SIZE = 1000;

export interface JsonResponse {
  status: number;
  body?: object;
}

export function createErrorResponse(status: number, field?: string): JsonResponse {
  const errors = field ? [{ field, message: 'Invalid value.' }] : [];
  return { status, body: { status, message: STATUS_CODES[status], errors } };
}

function createValidationResponse({ issues }: z.ZodError): JsonResponse {
  return createErrorResponse(422, issues[0]?.path.join('.') || 'body');
}

function handlePush(install: MemoryInstall, body: Buffer): JsonResponse {
  if (body.length > MAX_BODY_BYTES) return createErrorResponse(413, 'body');
  let json: unknown;
  try {
    json = JSON.parse(body.toString());
  } catch {
    return createErrorResponse(400, 'body');
  }
  const { success, data: batch, error } = syncedRecordsSchema.safeParse(json);
  if (!success) return createValidationResponse(error);
  const recordCount = listRecords(batch).length + (batch.settings ? 1 : 0);
  if (recordCount > MAX_PUSH_RECORD_COUNT) return createErrorResponse(413, 'body');
  return { status: 200, body: install.push(batch) };
}

function handlePull(install: MemoryInstall, query: URLSearchParams): JsonResponse {
  const since = createOptionalSchema(timestampSchema).safeParse(query.get('since'));
  if (!since.success) return createErrorResponse(422, 'since');
  return { status: 200, body: install.pull(since.data, PULL_PAGE_SIZE) };
}

/** Answers as the Flask server does, except that it has no rate limit or per-install limits. */
export function routeRequest(
  installs: Map<string, MemoryInstall>,
  request: IncomingMessage,
  body: Buffer,
): JsonResponse {
  const [pathname, query] = (request.url ?? '').split('?');
  const route = `${request.method} ${pathname}`;
  if (request.method === 'OPTIONS') return { status: 204 };
  if (route === 'GET /health') return { status: 200, body: { status: 'ok' } };

  const installId = uuidSchema.safeParse(request.headers['x-install-id']).data;
  if (!installId) return createErrorResponse(401, 'X-Install-Id');
  const install = installs.get(installId) ?? new MemoryInstall();
  installs.set(installId, install);

  if (route === 'DELETE /sync') {
    install.revoke();
    return { status: 204 };
  }
  if (install.isRevoked) return createErrorResponse(403, 'X-Install-Id');
  if (route === 'POST /sync/push') return handlePush(install, body);
  if (route === 'GET /sync/pull') return handlePull(install, new URLSearchParams(query));
  return createErrorResponse(404);
}
