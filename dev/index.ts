// The browser preview: the real screens and services, with stand-ins for the phone.
import './preview/preview.css';
import './preview/text-input-polyfill';

import { registerApp } from '@/register-app';
import { createAppServices } from '@/services/app-services';

import { version } from '../package.json';
import { createBrowserPlatform } from './preview/browser-platform';
import { exposePreviewControls } from './preview/controls';
import { startSimulatedWalk } from './preview/simulated-walk';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

const platform = createBrowserPlatform();
const services = createAppServices(platform, {
  apiUrl: `http://${window.location.hostname}:${apiPort}`,
  appVersion: version,
});

startSimulatedWalk(platform, services.stores);
exposePreviewControls(platform, services);
registerApp(services);
