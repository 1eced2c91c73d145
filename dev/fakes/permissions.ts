import type { Permissions, PermissionStatus } from '@/platform/permissions';

export interface FakePermissions extends Permissions {
  promptCount: number;
  fixRequests: PermissionStatus[];
  /** The app sees the change at its next read, such as on a return to the foreground. */
  setStatus: (status: PermissionStatus) => void;
}

/** Every permission of `ids` starts as granted, and a fix request grants it. */
export const createFakePermissions = (ids: PermissionStatus['id'][]): FakePermissions => {
  const statuses = new Map(
    ids.map((id): [string, PermissionStatus] => [id, { id, state: 'granted' }])
  );
  const permissions: FakePermissions = {
    promptCount: 0,
    fixRequests: [],
    setStatus: (status) => {
      statuses.set(status.id, status);
    },
    getStatuses: async () => [...statuses.values()],
    showPrompts: async () => {
      permissions.promptCount += 1;
    },
    requestFix: async (status) => {
      permissions.fixRequests.push(status);
      permissions.setStatus({ id: status.id, state: 'granted' });
    },
  };
  return permissions;
};
