import { AppRegistry } from 'react-native';

import { DUTY_TASK_KEY, GuardAlarm } from '../../../../modules/guard-alarm';
import type { DutyService } from '../../duty-service';

/** The task only keeps JavaScript timers running. The service finishes it natively as it stops. */
const runDutyTask = (): Promise<void> => new Promise(() => undefined);

export const createDutyService = (): DutyService => {
  AppRegistry.registerHeadlessTask(DUTY_TASK_KEY, () => runDutyTask);
  return {
    start: ({ title, body }) => GuardAlarm.startDutyService(title, body),
    stop: () => GuardAlarm.stopDutyService(),
  };
};
