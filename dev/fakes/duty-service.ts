import type { DutyService } from '@/platform/duty-service';

export interface FakeDutyService extends DutyService {
  /** Null while the service is stopped. */
  notification: { title: string; body: string } | null;
}

export const createFakeDutyService = (): FakeDutyService => {
  const service: FakeDutyService = {
    notification: null,
    start: async (notification) => {
      service.notification = notification;
    },
    stop: async () => {
      service.notification = null;
    },
  };
  return service;
};
