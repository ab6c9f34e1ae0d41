import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import enUS from './en-US';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof enUS };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en-US',
  resources: { 'en-US': { translation: enUS } },
  initAsync: false,
  // There is one language and one namespace, and saying so halves each look-up.
  load: 'currentOnly',
  fallbackLng: false,
  nsSeparator: false,
  keySeparator: '.',
  // React already renders every value as text.
  interpolation: { escapeValue: false },
});
