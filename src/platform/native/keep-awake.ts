import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'on-duty';

export const setKeepAwake = async (isEnabled: boolean): Promise<void> => {
  // The library sets the window flag only while no tag is active, and a tag outlives its activity.
  await deactivateKeepAwake(TAG);
  if (isEnabled) await activateKeepAwakeAsync(TAG);
};
