import { type AxiosResponse, create as createAxios, isAxiosError } from 'axios';
import type { z } from 'zod/v3';

import { createEmitter, type Emitter } from '@/lib/emitter';
import type { Scheduler } from '@/platform/scheduler';

import { ProblemError, RequestError } from './errors';
import { problemSchema } from './response-schemas';
import type { Problem, SessionEndReason } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

const END_REASON_BY_PROBLEM_CODE: Partial<Record<Problem['code'], SessionEndReason>> = {
  invalid_token: 'expired',
  pin_revoked: 'revoked',
};

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** A header whose value is undefined is not sent. */
  headers?: Record<string, string | undefined>;
  /** Replaces the current session's token. Null sends none. */
  token?: string | null;
  /** Aborts the request before its timeout. */
  signal?: AbortSignal;
}

export interface ApiClient {
  requestJson: <T>(request: ApiRequest, schema: z.ZodType<T>) => Promise<T>;
  requestNoContent: (request: ApiRequest) => Promise<void>;
  /** Fires when the server rejects the current session's token. */
  onSessionEnded: Emitter<SessionEndReason>['subscribe'];
}

interface ApiClientOptions {
  apiUrl: string;
  scheduler: Scheduler;
  getSessionToken: () => string | null;
}

const parseRetryAfterMs = (response: AxiosResponse): number | null => {
  const seconds = Number(response.headers['retry-after']);
  return seconds > 0 ? seconds * 1000 : null;
};

export const createApiClient = (options: ApiClientOptions): ApiClient => {
  const { apiUrl, scheduler, getSessionToken } = options;
  const http = createAxios({ baseURL: apiUrl, validateStatus: () => true });
  const sessionEnded = createEmitter<SessionEndReason>();

  const sendWithTimeout = async (
    { method, path, body, headers, signal }: ApiRequest,
    token: string | null
  ): Promise<AxiosResponse<unknown>> => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const cancelTimeout = scheduler.setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
      return await http.request({
        method,
        url: path,
        data: body,
        headers: token === null ? headers : { ...headers, Authorization: `Bearer ${token}` },
        signal: controller.signal,
      });
    } catch (error) {
      // The axios error is not kept as `cause`, since it holds the token and the request body.
      const code = isAxiosError(error) ? error.code : undefined;
      throw new RequestError(`${method} ${path} failed with code=${code ?? 'unknown'}`);
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abortRequest);
    }
  };

  const sendRequest = async (request: ApiRequest): Promise<AxiosResponse<unknown>> => {
    const usesSessionToken = request.token === undefined;
    const { token = getSessionToken() } = request;
    if (usesSessionToken && token === null) {
      throw new RequestError(`${request.method} ${request.path} requires a session token`);
    }

    const response = await sendWithTimeout(request, token);
    if (usesSessionToken && token !== getSessionToken()) {
      throw new RequestError(`${request.method} ${request.path} belongs to an ended session`);
    }

    const problem = response.status >= 400 ? problemSchema.safeParse(response.data).data : null;
    if (!problem) return response;

    const endReason = END_REASON_BY_PROBLEM_CODE[problem.code];
    if (usesSessionToken && endReason) sessionEnded.emit(endReason);
    throw new ProblemError(problem, parseRetryAfterMs(response));
  };

  const createUnexpectedResponseError = (request: ApiRequest, status: number): RequestError =>
    new RequestError(`${request.method} ${request.path} got an invalid response, status=${status}`);

  return {
    requestJson: async (request, schema) => {
      const response = await sendRequest(request);
      const body = schema.safeParse(response.data);
      if (response.status >= 300 || !body.success) {
        throw createUnexpectedResponseError(request, response.status);
      }
      return body.data;
    },
    requestNoContent: async (request) => {
      const response = await sendRequest(request);
      if (response.status !== 204) throw createUnexpectedResponseError(request, response.status);
    },
    onSessionEnded: sessionEnded.subscribe,
  };
};
