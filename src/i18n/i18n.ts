// Hermes has no Intl.PluralRules, and i18next would give Arabic two forms of six.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Strings are drawn as text, never as HTML.
  interpolation: { escapeValue: false },
});
