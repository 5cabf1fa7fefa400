import {useLayoutEffect} from 'react';
import {I18nextProvider} from 'react-i18next';
import usePreference from '../../hooks/usePreference';
import i18n, {getDeviceLanguage} from '../../i18n';

/** Applies the chosen language, or the device's until one is chosen. */
const LanguageProvider = ({children}) => {
  const [language] = usePreference('language', null);

  useLayoutEffect(() => {
    i18n.changeLanguage(language ?? getDeviceLanguage());
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export default LanguageProvider;
