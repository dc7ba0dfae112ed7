import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { strings as common } from './common';

export const LANGUAGES = ['en', 'pt'];

const inLanguage = (node, index) =>
  Array.isArray(node)
    ? node[index]
    : Object.fromEntries(
        Object.entries(node).map(([key, child]) => [key, inLanguage(child, index)]),
      );

export const deviceLanguage = () =>
  getLocales()
    .map(locale => locale.languageCode)
    .find(code => LANGUAGES.includes(code)) ?? 'pt';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: {},
  // React shows values as text already.
  interpolation: { escapeValue: false },
});

/** Each text is a pair, `[English, Portuguese]`, so that neither language can fall behind. */
export function addStrings(name, strings) {
  LANGUAGES.forEach((code, index) =>
    i18n.addResourceBundle(code, 'translation', { [name]: inLanguage(strings, index) }),
  );
}

addStrings('common', common);
