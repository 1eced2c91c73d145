import { create as createAxios, type Method } from 'axios';

import type { components } from '@/api/schema';

export type Schemas = components['schemas'];

/** The calls that the main community app's backend makes. A failure rejects with an AxiosError. */
export interface IntegrationClient {
  upsertCommunity: (
    communityId: string,
    body: Schemas['CommunityUpdate']
  ) => Promise<Schemas['Community']>;
  issuePin: (communityId: string, label?: string) => Promise<Schemas['IssuedPin']>;
  listPins: (communityId: string) => Promise<Schemas['PinList']>;
  revokePin: (pinId: string) => Promise<Schemas['Pin']>;
  triggerSos: (
    sosId: string,
    body: Schemas['TriggerSosRequest']
  ) => Promise<Schemas['TriggeredSosEvent']>;
  updatePersonLocation: (
    sosId: string,
    body: Schemas['PersonLocation']
  ) => Promise<Schemas['SosEvent']>;
  cancelSos: (sosId: string) => Promise<Schemas['SosEvent']>;
  getSosEvent: (sosId: string) => Promise<Schemas['IntegrationSosEvent']>;
}

const REQUEST_TIMEOUT_MS = 30_000;

export const createIntegrationClient = (url: string, apiKey: string): IntegrationClient => {
  const http = createAxios({
    baseURL: url,
    headers: { Authorization: `Bearer ${apiKey}` },
    timeout: REQUEST_TIMEOUT_MS,
  });

  const sendRequest = async <T>(method: Method, segments: string[], body?: object): Promise<T> => {
    const path = ['integration', ...segments].map(encodeURIComponent).join('/');
    return (await http.request<T>({ method, url: path, data: body })).data;
  };

  return {
    upsertCommunity: (communityId, body) => sendRequest('PUT', ['communities', communityId], body),
    issuePin: (communityId, label) =>
      sendRequest('POST', ['communities', communityId, 'pins'], { label }),
    listPins: (communityId) => sendRequest('GET', ['communities', communityId, 'pins']),
    revokePin: (pinId) => sendRequest('POST', ['pins', pinId, 'revoke']),
    triggerSos: (sosId, body) => sendRequest('PUT', ['sos', sosId], body),
    updatePersonLocation: (sosId, body) => sendRequest('POST', ['sos', sosId, 'location'], body),
    cancelSos: (sosId) => sendRequest('POST', ['sos', sosId, 'cancel']),
    getSosEvent: (sosId) => sendRequest('GET', ['sos', sosId]),
  };
};
