import type { AppServices } from '@/services/app-services';

import type { BrowserPlatform } from './browser-platform';
import { createFontScaleSetter } from './font-scale';

declare global {
  interface Window {
    /** Sets up states from the browser console and from the screenshot scripts. */
    preview: {
      platform: BrowserPlatform;
      services: AppServices;
      setFontScale: (fontScale: number) => void;
    };
  }
}

export const exposePreviewControls = (platform: BrowserPlatform, services: AppServices): void => {
  window.preview = { platform, services, setFontScale: createFontScaleSetter() };
};
