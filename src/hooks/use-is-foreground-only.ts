import { useAppStore } from './use-app-store';

/** Whether an SOS reaches this phone only while the app is in the foreground. */
export const useIsForegroundOnly = (): boolean => {
  const runsInBackground = useAppStore('device', (state) => state.runsInBackground);
  const pushEnabled = useAppStore('session', (state) => state.pushEnabled);
  return runsInBackground === false && !pushEnabled;
};
