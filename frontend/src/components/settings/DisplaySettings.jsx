import {useTranslation} from 'react-i18next';
import usePreference from '../../hooks/usePreference';
import useSyncStatus from '../../hooks/useSyncStatus';
import {LANGUAGE_NAMES} from '../../i18n';
import RowGroup from '../common/RowGroup';
import ChoiceRow from './ChoiceRow';

const DisplaySettings = () => {
  const {t, i18n} = useTranslation();
  const {refresh} = useSyncStatus();
  const [, setLanguage] = usePreference('language', null);
  const [appearance, setAppearance] = usePreference('appearance', 'system');

  const changeLanguage = language => {
    setLanguage(language);
    // The sync copies the language to the profile.
    refresh();
  };

  return (
    <RowGroup>
      <ChoiceRow
        icon="language"
        title={t('settings.language')}
        optionLabels={LANGUAGE_NAMES}
        value={i18n.language}
        onChange={changeLanguage}
      />
      <ChoiceRow
        icon="circle-half-stroke"
        title={t('settings.appearance')}
        optionLabels={t('settings.appearances', {returnObjects: true})}
        value={appearance}
        onChange={setAppearance}
      />
    </RowGroup>
  );
};

export default DisplaySettings;
