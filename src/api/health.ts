import type { ApiClient } from './client';
import { healthSchema } from './response-schemas';
import type { Health } from './types';

export const getHealth = (client: ApiClient): Promise<Health> =>
  client.requestJson({ method: 'GET', path: '/healthz', token: null }, healthSchema);
