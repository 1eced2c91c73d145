import type { Problem } from '@/api/types';

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** A socket upgrade treats `delayResponse` as `stall`, and the other forwarding faults as `refuse`. */
export type Fault =
  /** Resets the connection. The server does not see the request. */
  | { type: 'refuse' }
  /** Accepts the connection and never responds. The server does not see the request. */
  | { type: 'stall' }
  /** Sends this response. The server does not see the request. */
  | ({ type: 'respond' } & HttpResponse)
  /** The server handles the request, then the connection is reset. */
  | { type: 'loseResponse' }
  /** Resets the connection, and the request still reaches the server `delayMs` later. */
  | { type: 'delayRequest'; delayMs: number }
  /** The server handles the request, and its response arrives `delayMs` later. */
  | { type: 'delayResponse'; delayMs: number };

interface FaultScope {
  /** Tested against a request's `route`. The default matches every request. */
  route?: RegExp;
  /** The number of requests that fail. The default is no limit. */
  count?: number;
}

export interface RecordedRequest {
  /** The method and the path, such as "PUT /sos/42/responder". An upgrade is "GET /ws". */
  route: string;
  body: unknown;
  /** The monotonic time of the community's clock. */
  time: number;
  /** Set once the server has responded, even if the response is lost. Not for `delayRequest`. */
  serverStatus?: number;
}

/** The faults between one phone and the server, and its traffic. It persists across restarts. */
export interface Network {
  /** Of the faults that match a request, the oldest applies. */
  addFault: (fault: Fault, scope?: FaultScope) => void;
  clearFaults: () => void;
  /** Returns the requests that the phone attempted, the failed ones included. */
  getRequests: (route?: RegExp) => RecordedRequest[];
  clearRequests: () => void;
  /** Records `request` and returns the fault to apply to it. */
  handleRequest: (request: RecordedRequest) => Fault | undefined;
}

const ANY_ROUTE = /^/;

export const SOCKET_ROUTE = /^GET \/ws$/;
export const POLL_ROUTE = /^GET \/sos\?status=active$/;
export const POSITION_ROUTE = /\/location$/;
export const ACTION_ROUTE = /\/(responder|flags|resolve)$/;

/** The page of a captive portal or a proxy. */
export const createHtmlFault = (status: number): Fault => ({
  type: 'respond',
  status,
  headers: { 'content-type': 'text/html' },
  body: '<html><body>Sign in to use this network</body></html>',
});

/** A problem response as the server would send it. */
export const createProblemFault = (
  status: number,
  code: Problem['code'],
  headers: Record<string, string> = {}
): Fault => ({
  type: 'respond',
  status,
  headers: { 'content-type': 'application/problem+json', ...headers },
  body: JSON.stringify({ status, code, title: code, detail: code } satisfies Problem),
});

export const createNetwork = (): Network => {
  let rules: ({ fault: Fault } & Required<FaultScope>)[] = [];
  let requests: RecordedRequest[] = [];

  return {
    addFault: (fault, { route = ANY_ROUTE, count = Infinity } = {}) => {
      rules.push({ fault, route, count });
    },
    clearFaults: () => {
      rules = [];
    },
    getRequests: (route = ANY_ROUTE) => requests.filter((request) => route.test(request.route)),
    clearRequests: () => {
      requests = [];
    },
    handleRequest: (request) => {
      requests.push(request);
      const rule = rules.find(({ route, count }) => count > 0 && route.test(request.route));
      if (rule) rule.count -= 1;
      return rule?.fault;
    },
  };
};
