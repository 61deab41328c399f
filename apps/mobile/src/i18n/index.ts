import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as translation from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React escapes output; code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
});
