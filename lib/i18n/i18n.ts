// Hermes has no Intl.PluralRules, which i18next needs to write "0 carte" in the singular.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { fr } from '@/locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof fr;
  }
}

/** The app's translator, for code outside components. Components call `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'fr',
  resources: { fr },
  defaultNS: 'common',
  initAsync: false,
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});
