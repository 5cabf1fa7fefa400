import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import de from './de';
import en from './en';
import es from './es';

/** Each language under its own name, which is never translated. */
export const LANGUAGE_NAMES = {en: 'English', de: 'Deutsch', es: 'Español'};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export const getDeviceLanguage = () =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: {translation: en},
    de: {translation: de},
    es: {translation: es},
  },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: {escapeValue: false},
});

export default i18n;
