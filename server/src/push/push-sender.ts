export interface PushRecipient {
  pushDeviceId: string;
  criticalAlertsEnabled: boolean;
}

export interface PushContent {
  title: string;
  message: string;
  /** At most 64 bytes. A push replaces an earlier one with the same id on the phone. */
  collapseId: string;
  timeToLiveSeconds: number;
  data: { sosId: string; personName: string } | { drillId: string };
}

export interface PushFailure {
  pushDeviceId: string;
  /** Safe to log: it contains no device id or message text. */
  reason: string;
  /** The app was uninstalled, so `pushDeviceId` is permanently invalid. */
  isUnregistered: boolean;
}

export interface PushSender {
  /** Resolves with one failure per recipient that was not reached. Never rejects. */
  sendPush: (content: PushContent, recipients: PushRecipient[]) => Promise<PushFailure[]>;
}
