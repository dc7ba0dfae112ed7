import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { strings as account } from '../features/account/strings';
import { strings as capture } from '../features/capture/strings';
import { strings as companies } from '../features/companies/strings';
import { strings as documents } from '../features/documents/strings';
import { strings as events } from '../features/events/strings';
import { strings as outbox } from '../features/outbox/strings';
import { strings as sandbox } from '../features/sandbox/strings';
import { strings as sharing } from '../features/sharing/strings';
import { strings as common } from './common';

export const LANGUAGES = ['en', 'pt'];

/** Each text is a pair, `[English, Portuguese]`, so that neither language can fall behind. */
const STRINGS = {
  account,
  capture,
  common,
  companies,
  documents,
  events,
  outbox,
  sandbox,
  sharing,
};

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
  resources: Object.fromEntries(
    LANGUAGES.map((code, index) => [code, { translation: inLanguage(STRINGS, index) }]),
  ),
  // React shows values as text already.
  interpolation: { escapeValue: false },
});
