import { randomBytes } from 'node:crypto';

import { assertMatchesContract } from './contract.js';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

interface RequestOptions {
  token?: string;
  /** A string or Blob is sent unchanged, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Also checks the response against the OpenAPI contract. */
export async function sendRequest<Body = unknown>(
  baseUrl: string,
  method: string,
  path: string,
  { token, body, headers, signal }: RequestOptions = {}
): Promise<ApiResponse<Body>> {
  const response = await fetch(baseUrl + path, {
    method,
    signal,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: typeof body === 'string' || body instanceof Blob ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const responseBody: unknown = isJson ? JSON.parse(text) : text || undefined;
  assertMatchesContract(method, path, response, responseBody);
  return { status: response.status, headers: response.headers, body: responseBody as Body };
}

/** For a test's set-up: fails at once if the request did not succeed. */
export async function getBody<Body>(request: Promise<ApiResponse<Body>>) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** Returns an X-Forwarded-For value in its own /64 of the IPv6 documentation range. */
export function generateClientAddress() {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}
