import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/api/client';
import { createSession } from '@/api/sessions';
import { sendPosition, setResponderState } from '@/api/sos';
import type { Coordinates } from '@/lib/geo';
import { systemScheduler } from '@/platform/system-time';

import type { ServerInfo } from '../../test/harness/server';
import {
  createIntegrationClient,
  type IntegrationClient,
  type Schemas,
} from '../simulator/integration-client';
import type { SampleText } from './sample-text';

export const PERSON_POSITION = { lat: -25.99412, lng: 28.03277 };
export const NEARBY_POSITION = { lat: -25.9936, lng: 28.03415 };
export const NO_POSITION = { lat: undefined, lng: undefined, accuracyM: undefined };

/** One test's community on the real server, with the main app's and the other guards' calls. */
export interface Community {
  integration: IntegrationClient;
  pin: Schemas['IssuedPin'];
  /** Resolves with the SOS id. */
  triggerSos: (overrides?: Partial<Schemas['TriggerSosRequest']>) => Promise<string>;
  /** Signs in another guard, who responds to `sosId`. Resolves with that guard's client. */
  addResponder: (sosId: string, label: string, position?: Coordinates) => Promise<ApiClient>;
}

export const createCommunity = async (server: ServerInfo, text: SampleText): Promise<Community> => {
  const integration = createIntegrationClient(server.url, server.integrationApiKey);
  const communityId = randomUUID();
  await integration.upsertCommunity(communityId, {
    name: text.communityName,
    subscriptionActive: true,
  });
  const pin = await integration.issuePin(communityId);

  const createClient = (token: string | null): ApiClient =>
    createApiClient({
      apiUrl: server.url,
      scheduler: systemScheduler,
      getSessionToken: () => token,
    });

  return {
    integration,
    pin,
    triggerSos: async (overrides) => {
      const { personName, locationDescription } = text;
      const body = {
        communityId,
        personName,
        locationDescription,
        ...PERSON_POSITION,
        accuracyM: 35,
        ...overrides,
      };
      return (await integration.triggerSos(randomUUID(), body)).id;
    },
    addResponder: async (sosId, deviceLabel, position) => {
      const { token } = await createSession(createClient(null), { pin: pin.pin, deviceLabel });
      const client = createClient(token);
      await setResponderState(client, sosId, 'responding');
      if (position) await sendPosition(client, sosId, position);
      return client;
    },
  };
};
