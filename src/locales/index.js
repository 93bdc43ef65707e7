// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import english from './en/index.js';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  interpolation: { escapeValue: false },
});

english.forEach((part) => i18n.addResourceBundle('en', 'translation', part, true));
