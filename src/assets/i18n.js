import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import en from './translations/en';
import fr from './translations/fr';

/** Each language under its own name, so that anyone can find theirs. */
const languageOptions = [
  {value: 'en', label: 'English'},
  {value: 'fr', label: 'Français'},
];

const i18n = i18next.createInstance();

i18n.on('languageChanged', (language) =>
  globalThis.document?.documentElement.setAttribute('lang', `${language}-CA`),
);

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, fr: {translation: fr}},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React never reads text as markup.
  interpolation: {escapeValue: false},
});

export {i18n, languageOptions};
