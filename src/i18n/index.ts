import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolated } from '../utils/text';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings end up in Text components, so direction is all there is to escape.
  interpolation: { escape: isolated },
});
