import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { SosEvent } from '@/api/types';
import type { Coordinates } from '@/lib/geo';
import type { Clock } from '@/platform/clock';

import {
  createIntegrationClient,
  type IntegrationClient,
  type Schemas,
} from '../../dev/simulator/integration-client';
import { type PhoneOptions, startPhone, type TestPhone } from './phone';
import type { FaultProxy } from './proxy/fault-proxy';
import type { ServerInfo } from './server';
import { createVirtualTime } from './virtual-time';
import { waitUntil } from './wait-until';

export const COMMUNITY_NAME = 'Acacia Estate';
export const PERSON_NAME = 'Thandi Mokoena';
export const PERSON_POSITION: Coordinates = { lat: -26.1076, lng: 28.0567 };

type TriggerFields = Partial<Schemas['TriggerSosRequest'] & { id: string }>;

/** One community on the real server, its main app and its guards' phones. */
export interface TestCommunity {
  id: string;
  pin: string;
  clock: Clock;
  integration: IntegrationClient;
  /** Starts the app on a phone that is signed out. */
  addPhone: (options?: PhoneOptions) => Promise<TestPhone>;
  /** Starts the app on a phone and signs in with `pin`. */
  addGuard: (options?: PhoneOptions & { label?: string }) => Promise<TestPhone>;
  /** Resolves with the SOS id. */
  triggerSos: (fields?: TriggerFields) => Promise<string>;
  movePerson: (sosId: string, position: Coordinates & { recordedAt?: string }) => Promise<void>;
  cancelSos: (sosId: string) => Promise<void>;
  revokePin: () => Promise<void>;
  /** Returns the event from the integration API. */
  getSosEvent: (sosId: string) => Promise<Schemas['IntegrationSosEvent']>;
  getActiveSessions: () => Promise<Schemas['PinList']['pins'][number]['sessions']>;
  /**
   * Resolves once every request, response and broadcast has been handled, so that only a timeout
   * can change anything. The methods above that write end with it.
   */
  waitUntilIdle: () => Promise<void>;
  /** Advances virtual time, in which network traffic has no latency. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** Kills every phone. */
  close: () => Promise<void>;
}

/** The community's phones share one virtual clock. */
export const createCommunity = async (server: ServerInfo): Promise<TestCommunity> => {
  const virtualTime = createVirtualTime();
  const { clock, scheduler } = virtualTime;
  const integration = createIntegrationClient(server.url, server.integrationApiKey);
  const id = randomUUID();
  await integration.upsertCommunity(id, { name: COMMUNITY_NAME, subscriptionActive: true });
  const { id: pinId, pin } = await integration.issuePin(id);

  const phones: TestPhone[] = [];
  const serverEvents = new Map<string, SosEvent>();
  const checkedWriteCounts = new WeakMap<FaultProxy, number>();

  const getProxies = (): FaultProxy[] =>
    phones.filter((phone) => phone.isRunning()).map(({ proxy }) => proxy);

  const getSosEvent: TestCommunity['getSosEvent'] = async (sosId) => {
    const json = JSON.stringify(await integration.getSosEvent(sosId));
    const event = JSON.parse(virtualTime.mapTimestamps(json)) as Schemas['IntegrationSosEvent'];
    serverEvents.set(sosId, event);
    return event;
  };

  const areProxiesIdle = async (events: SosEvent[]): Promise<boolean> => {
    await yieldToEventLoop();
    return getProxies().every((proxy) => proxy.isIdle(events));
  };

  const hasNewWrites = (): boolean =>
    getProxies().some((proxy) => proxy.getWriteCount() > (checkedWriteCounts.get(proxy) ?? 0));

  const isIdle = async (): Promise<boolean> => {
    // The broadcast of a write can follow its response. The current versions show what is due.
    if (hasNewWrites() && (await areProxiesIdle([]))) {
      for (const proxy of getProxies()) checkedWriteCounts.set(proxy, proxy.getWriteCount());
      const activeEvents = [...serverEvents.values()].filter(({ status }) => status === 'active');
      await Promise.all(activeEvents.map((event) => getSosEvent(event.id)));
    }
    return (await areProxiesIdle([...serverEvents.values()])) && !hasNewWrites();
  };

  const waitUntilIdle = (): Promise<void> => waitUntil(isIdle);

  const changeSos = async (sosId: string, sendRequest: () => Promise<unknown>): Promise<void> => {
    await waitUntilIdle();
    await sendRequest();
    await getSosEvent(sosId);
    await waitUntilIdle();
  };

  const addPhone: TestCommunity['addPhone'] = async (options = {}) => {
    const environment = { serverUrl: server.url, clock, scheduler, virtualTime, waitUntilIdle };
    const phone = await startPhone(environment, options);
    phones.push(phone);
    await waitUntilIdle();
    return phone;
  };

  return {
    id,
    pin,
    clock,
    integration,
    addPhone,
    addGuard: async ({ label, ...options } = {}) => {
      const phone = await addPhone(options);
      const failure = await phone.signIn(pin, label);
      if (failure) throw new Error(`Sign-in failed with type=${failure.type}`);
      return phone;
    },
    triggerSos: async ({ id: sosId = randomUUID(), ...fields } = {}) => {
      const defaults = {
        communityId: id,
        personName: PERSON_NAME,
        ...PERSON_POSITION,
        accuracyM: 8,
      };
      await changeSos(sosId, () => integration.triggerSos(sosId, { ...defaults, ...fields }));
      return sosId;
    },
    movePerson: (sosId, position) =>
      changeSos(sosId, () =>
        integration.updatePersonLocation(sosId, { ...position, accuracyM: 8 })
      ),
    cancelSos: (sosId) => changeSos(sosId, () => integration.cancelSos(sosId)),
    revokePin: async () => {
      await waitUntilIdle();
      await integration.revokePin(pinId);
      await waitUntil(
        () => !getProxies().some(({ links }) => [...links].some((link) => link.isSubscribed()))
      );
      await waitUntilIdle();
    },
    getSosEvent: async (sosId) => {
      await waitUntilIdle();
      return getSosEvent(sosId);
    },
    getActiveSessions: async () => {
      await waitUntilIdle();
      return (await integration.listPins(id)).pins.flatMap(({ sessions }) => sessions);
    },
    waitUntilIdle,
    advanceTime: (durationMs) => virtualTime.advance(durationMs, waitUntilIdle),
    close: async () => {
      await Promise.all(phones.map((phone) => phone.kill()));
    },
  };
};
