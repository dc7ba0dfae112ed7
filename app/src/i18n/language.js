import * as storage from '../platform/storage';
import { deviceLanguage, i18n } from './index';

let chosen = null;

/** The language chosen in Settings, or null when it follows the device. */
export const chosenLanguage = () => chosen;

function apply(language) {
  chosen = language;
  const code = language ?? deviceLanguage();
  // Screen readers pick their voice from the page's language.
  if (globalThis.document) document.documentElement.lang = code === 'pt' ? 'pt-BR' : code;
  return i18n.changeLanguage(code);
}

export const restoreLanguage = async () => apply(await storage.read('language'));

export const chooseLanguage = language =>
  Promise.all([apply(language), storage.write({ language })]);
