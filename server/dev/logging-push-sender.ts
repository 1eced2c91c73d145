import type { PushSender } from '../src/push/push-sender.js';

/** Passes one line per push to `writeLine` instead of contacting a relay. */
export function createLoggingPushSender(writeLine: (line: string) => void): PushSender {
  return {
    sendPush: (content, recipients) => {
      writeLine(`Push to ${recipients.length} device(s): ${JSON.stringify(content.data)}`);
      return Promise.resolve([]);
    },
  };
}
