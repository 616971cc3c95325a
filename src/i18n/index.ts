// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as features from './strings';

export type Language = 'pt-BR' | 'en';

type Features = typeof features;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof Features]: Features[Name]['pt-BR'] } };
  }
}

function collectStrings(language: Language) {
  const entries = Object.entries(features).map(([name, strings]) => [name, strings[language]]);
  return { translation: Object.fromEntries(entries) };
}

/** English for a phone set to English, and Brazilian Portuguese for any other. */
export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'en' ? 'en' : 'pt-BR';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { 'pt-BR': collectStrings('pt-BR'), en: collectStrings('en') },
  lng: getDeviceLanguage(),
  fallbackLng: 'pt-BR',
  initAsync: false,
  // React Native renders text, not HTML, so escaping would corrupt names such as "M&M's".
  interpolation: { escapeValue: false },
});
