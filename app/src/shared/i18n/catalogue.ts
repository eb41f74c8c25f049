import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...english } } },
  initAsync: false,
  // React shows values as text, so escaping would only spoil names such as "Tom & Jo".
  interpolation: { escapeValue: false },
});

/** For code outside components. Components use `useTranslation`. */
export const t = i18n.t;
export const language = () => i18n.language;
