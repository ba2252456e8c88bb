import {createInstance} from 'i18next';

import * as en from './en';
import * as es from './es';

export type Language = 'en' | 'es';

export function getDeviceLanguage(): Language {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('es') ? 'es' : 'en';
}

export const i18n = createInstance();

i18n.init({
  resources: {en: {translation: en}, es: {translation: es satisfies typeof en}},
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text as text, so HTML escaping would corrupt names.
  interpolation: {escapeValue: false},
});
