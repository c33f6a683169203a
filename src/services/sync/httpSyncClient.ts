import {
  AxiosError,
  create,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';

import type { Parser } from '@/domain/externalRecords';

import { emptyResponseSchema, pullResponseSchema, pushResponseSchema } from './responseSchemas';
import type { SyncClient, SyncFailure, SyncResult } from './syncClient';

const REQUEST_TIMEOUT_MS = 10_000;

const FAILURES_BY_STATUS: Record<number, SyncFailure> = {
  400: 'rejected',
  401: 'restricted',
  403: 'restricted',
  413: 'rejected',
  422: 'rejected',
};

function classifyError(error: unknown): SyncFailure {
  if (!isAxiosError(error)) return 'unreachable';
  if (error.response) return FAILURES_BY_STATUS[error.response.status] ?? 'serverError';
  return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
}

export function createHttpSyncClient(baseUrl: string | undefined): SyncClient {
  // Created on first use, so that a phone with sync off never loads axios.
  let httpClient: AxiosInstance | undefined;

  async function sendRequest<Data>(
    installId: string,
    config: AxiosRequestConfig,
    responseSchema: Parser<Data>,
  ): Promise<SyncResult<Data>> {
    httpClient ??= create({
      baseURL: baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
    try {
      const response = await httpClient.request({
        ...config,
        headers: { 'X-Install-Id': installId },
      });
      const body = responseSchema.safeParse(response.data);
      return body.success
        ? { ok: true, data: body.data }
        : { ok: false, failure: 'invalidResponse' };
    } catch (error) {
      return { ok: false, failure: classifyError(error) };
    }
  }

  return {
    pushRecords: (installId, data) =>
      sendRequest(installId, { method: 'POST', url: '/sync/push', data }, pushResponseSchema),
    pullRecords: (installId, since) =>
      sendRequest(
        installId,
        { method: 'GET', url: '/sync/pull', params: { since } },
        pullResponseSchema,
      ),
    deleteCloudCopy: (installId) =>
      sendRequest(installId, { method: 'DELETE', url: '/sync' }, emptyResponseSchema),
  };
}
