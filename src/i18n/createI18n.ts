// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';

import type {Language} from '@gilnoon/domain';

import en from './en';
import ko from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Returns an instance that is ready synchronously. Each catalog file is one namespace. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {ko, en},
    defaultNS: 'common',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
}
