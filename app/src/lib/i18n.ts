// Hermes has no Intl.PluralRules, and i18next returns raw keys without it.
import 'intl-pluralrules';

import type { Language, LocalizedText } from '@bulbit/domain';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '../locales/en';
import { ko } from '../locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ko',
  resources: { ko: { translation: ko }, en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'ko';
}

export function translateToAll(key: ParseKeys): LocalizedText {
  return { ko: i18n.t(key, { lng: 'ko' }), en: i18n.t(key, { lng: 'en' }) };
}

export function localizeText(text: LocalizedText): string {
  return text[getLanguage()];
}
