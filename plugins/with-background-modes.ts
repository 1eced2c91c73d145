import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Sets UIBackgroundModes to `modes`. expo-task-manager otherwise adds an unused `fetch`. */
const withBackgroundModes: ConfigPlugin<string[]> = (config, modes) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = modes;
    return plistConfig;
  });

export default withBackgroundModes;
