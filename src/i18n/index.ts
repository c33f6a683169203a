import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React Native renders strings as text, and the report escapes its own values.
  interpolation: { escapeValue: false },
});

/** For code outside components, and for list items, where `useTranslation` slows each mount. */
export const t = i18n.t;
