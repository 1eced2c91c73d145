import { randomUUID } from 'node:crypto';

import { DEVELOPMENT_SECRETS } from '../../dev/secrets.js';
import type { ServerConfig } from '../../src/config.js';
import { createLogger } from '../../src/monitoring/logger.js';
import { type ServerDependencies, startServer } from '../../src/server.js';
import type { SessionCreated, SignInRequest } from '../../src/sessions/schemas.js';
import type { Timings } from '../../src/timings.js';
import { createGuardClient, createIntegrationClient } from './api-clients.js';
import { generateClientAddress, getBody, sendRequest } from './http-client.js';

/** Short intervals and long timeouts: a test is fast, and a loaded machine does not fail it. */
const TEST_TIMINGS: Partial<Timings> = {
  databaseTimeoutMs: 30_000,
  socketAuthTimeoutMs: 30_000,
  heartbeatIntervalMs: 600_000,
  listenerCheckIntervalMs: 100,
  activityFlushIntervalMs: 50,
  jobPollIntervalMs: 100,
  drillDelayMs: 0,
};

export interface TestServerOptions extends Partial<
  Pick<ServerDependencies, 'timings' | 'pushSender'>
> {
  config?: Partial<ServerConfig>;
}

export function createServerClient(url: string) {
  const integration = createIntegrationClient(url, DEVELOPMENT_SECRETS.INTEGRATION_API_KEY);

  function createSession(body: unknown, clientAddress = generateClientAddress()) {
    const headers = { 'X-Forwarded-For': clientAddress };
    return sendRequest<SessionCreated>(url, 'POST', '/sessions', { body, headers });
  }

  /** Creates a community with one PIN. */
  async function createCommunity(pinLabel?: string) {
    const id = randomUUID();
    const name = 'Acacia Ridge';
    await getBody(integration.upsertCommunity(id, { name, subscriptionActive: true }));
    const pin = await getBody(integration.issuePin(id, { label: pinLabel }));
    return {
      id,
      name,
      pinId: pin.id,
      pin: pin.pin,
      createGuard: async (fields?: Omit<SignInRequest, 'pin'>) =>
        createGuardClient(url, await getBody(createSession({ pin: pin.pin, ...fields }))),
      triggerSos: (fields?: object) =>
        getBody(
          integration.triggerSos(randomUUID(), { communityId: id, personName: 'Thandi', ...fields })
        ),
    };
  }

  /** `series` is a metric name with its labels, as Prometheus prints it. */
  async function getMetric(series: string) {
    const text = await getBody(integration.sendRequest<string>('GET', '/metrics'));
    const line = text.split('\n').find((item) => item.startsWith(`${series} `));
    return Number(line?.slice(series.length) ?? 0);
  }

  async function getStatus(path: string) {
    return (await sendRequest(url, 'GET', path)).status;
  }

  return { url, integration, createSession, createCommunity, getMetric, getStatus };
}

export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}) {
  const logLines: string[] = [];
  const server = await startServer({
    config: {
      databaseUrl,
      pinPepper: DEVELOPMENT_SECRETS.PIN_PEPPER,
      integrationApiKey: DEVELOPMENT_SECRETS.INTEGRATION_API_KEY,
      host: '127.0.0.1',
      port: 0,
      trustProxyHops: 1,
      ...options.config,
    },
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    pushSender: options.pushSender ?? null,
    timings: { ...TEST_TIMINGS, ...options.timings },
  });
  return { ...createServerClient(`http://127.0.0.1:${server.port}`), logLines, stop: server.stop };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
