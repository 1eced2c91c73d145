import { createInstance, type i18n } from 'i18next';

import notifications from '@/translations/en/notifications.json';
import screens from '@/translations/en/screens.json';

const englishResources = { screens, notifications };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'screens';
    resources: typeof englishResources;
  }
}

/** Returns an instance that is usable at once, since every translation is bundled. */
export const createI18n = (): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: englishResources },
    defaultNS: 'screens',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
};
