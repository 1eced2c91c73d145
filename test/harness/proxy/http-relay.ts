import { once } from 'node:events';
import { type IncomingMessage, request as createRequest, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { parseJson } from '@/lib/json';

import type { HttpResponse, RecordedRequest } from '../network';
import type { ProxyContext } from './context';

const RELAYED_HEADERS = ['authorization', 'content-type', 'idempotency-key', 'retry-after'];

interface HttpRelay {
  handleRequest: (request: IncomingMessage, response: ServerResponse) => void;
  /** Whether no request waits for the server. A request that a fault holds does not count. */
  isIdle: () => boolean;
  /** Returns the number of requests other than GET that reached the server. */
  getWriteCount: () => number;
}

const getRelayedHeaders = ({ headers }: IncomingMessage): Record<string, string> =>
  Object.fromEntries(
    RELAYED_HEADERS.filter((name) => name in headers).map((name) => [name, String(headers[name])])
  );

export const createHttpRelay = (context: ProxyContext): HttpRelay => {
  const { clientAddress, clock, network, scheduler, serverUrl, virtualTime } = context;
  let pendingCount = 0;
  let writeCount = 0;

  const forwardRequest = async (request: IncomingMessage, body: string): Promise<HttpResponse> => {
    if (request.method !== 'GET') writeCount += 1;
    const upstreamRequest = createRequest(`${serverUrl}${request.url ?? ''}`, {
      method: request.method,
      headers: { ...getRelayedHeaders(request), 'x-forwarded-for': clientAddress },
    }).end(body);
    const [response] = (await once(upstreamRequest, 'response')) as [IncomingMessage];
    const responseBody = await readText(response);
    return {
      status: Number(response.statusCode),
      headers: getRelayedHeaders(response),
      body: virtualTime?.mapTimestamps(responseBody) ?? responseBody,
    };
  };

  const trackRelay = (relay: Promise<unknown>, response: ServerResponse): void => {
    pendingCount += 1;
    void relay
      .catch(() => response.destroy())
      .finally(() => {
        pendingCount -= 1;
      });
  };

  const relayRequest = async (
    request: IncomingMessage,
    response: ServerResponse
  ): Promise<void> => {
    const sendResponse = ({ status, headers, body }: HttpResponse): void => {
      response.writeHead(status, headers).end(body);
    };

    const body = await readText(request);
    const record: RecordedRequest = {
      route: [request.method, request.url].join(' '),
      body: parseJson(body),
      time: clock.getMonotonicTime(),
    };
    const getServerResponse = async (): Promise<HttpResponse> => {
      const serverResponse = await forwardRequest(request, body);
      record.serverStatus = serverResponse.status;
      return serverResponse;
    };

    const fault = network.handleRequest(record);
    switch (fault?.type) {
      case undefined:
        sendResponse(await getServerResponse());
        break;
      case 'refuse':
        response.destroy();
        break;
      case 'stall':
        break;
      case 'respond':
        sendResponse(fault);
        break;
      case 'loseResponse':
        await getServerResponse();
        response.destroy();
        break;
      case 'delayRequest':
        response.destroy();
        scheduler.setTimeout(
          () => trackRelay(forwardRequest(request, body), response),
          fault.delayMs
        );
        break;
      case 'delayResponse': {
        const serverResponse = await getServerResponse();
        scheduler.setTimeout(() => sendResponse(serverResponse), fault.delayMs);
      }
    }
  };

  return {
    handleRequest: (request, response) => trackRelay(relayRequest(request, response), response),
    isIdle: () => pendingCount === 0,
    getWriteCount: () => writeCount,
  };
};
