export type PermissionStatus =
  | { id: 'notifications' | 'fullScreenAlarm' | 'battery'; state: 'granted' | 'denied' }
  /** `alarmsBlocked`: the active Do Not Disturb mode mutes alarms too. */
  | { id: 'doNotDisturb'; state: 'granted' | 'denied' | 'alarmsBlocked' }
  /** `unavailable`: the build has no entitlement, so the guard cannot grant it. */
  | { id: 'criticalAlerts'; state: 'granted' | 'denied' | 'unavailable' }
  | { id: 'location'; state: 'granted' | 'denied' | 'approximate' | 'servicesOff' };

export interface Permissions {
  /** Returns the permissions that exist on this platform, most important first. */
  getStatuses: () => Promise<PermissionStatus[]>;
  /** Shows the notification and location prompts, and resolves when both are answered. */
  showPrompts: () => Promise<void>;
  /** Shows the prompt or opens the system settings page that corrects `status`. */
  requestFix: (status: PermissionStatus) => Promise<void>;
}
