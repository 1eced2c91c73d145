import { getBuildConfig } from '@/platform/native/build-config';
import { createNativePlatform } from '@/platform/native/native-platform';
import { registerApp } from '@/register-app';
import { createAppServices } from '@/services/app-services';

// Android also evaluates this file with no screen mounted: after a boot, for a notification
// action and for a location update. The adapters register those handlers as they are created.
const buildConfig = getBuildConfig();
const services = createAppServices(createNativePlatform(buildConfig), {
  apiUrl: buildConfig.apiUrl,
  appVersion: buildConfig.appVersion,
});

registerApp(services);
