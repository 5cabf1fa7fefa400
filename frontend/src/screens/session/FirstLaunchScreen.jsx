import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/screen/Screen';
import SelectableRow from '../../components/common/SelectableRow';
import BrandHero from '../../components/session/BrandHero';
import BackupFileList from '../../components/settings/BackupFileList';
import usePreference from '../../hooks/usePreference';
import useSession from '../../hooks/useSession';
import {getDeviceLanguage, LANGUAGE_NAMES, LANGUAGES} from '../../i18n';
import {getBottomInsetStyle} from '../../styles/base/insets';
import layout from '../../styles/base/layout';
import styles from '../../styles/screens/firstLaunch';

const FirstLaunchScreen = ({navigation}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {startSession} = useSession();
  const [language, setLanguage] = usePreference(
    'language',
    getDeviceLanguage(),
  );
  const [isStarting, setIsStarting] = useState(false);
  const [startError, setStartError] = useState(null);

  const handleStart = async () => {
    setIsStarting(true);
    try {
      await startSession(language);
    } catch (error) {
      setStartError(error);
      setIsStarting(false);
    }
  };

  return (
    <Screen>
      <ScrollView
        bounces={false}
        contentContainerStyle={[layout.grow, getBottomInsetStyle(insets)]}>
        <BrandHero />
        <View style={styles.form}>
          <BackupFileList />
          <RowGroup role="radiogroup" aria-label={t('session.language')}>
            {LANGUAGES.map(languageCode => (
              <SelectableRow
                key={languageCode}
                title={LANGUAGE_NAMES[languageCode]}
                isSelected={languageCode === language}
                onPress={() => setLanguage(languageCode)}
              />
            ))}
          </RowGroup>
          {startError && (
            <Notice
              icon="circle-exclamation"
              message={
                startError.code === 'storage_full'
                  ? t('errors.storage_full')
                  : t('session.connectOnce')
              }
            />
          )}
          <Button
            label={startError ? t('common.retry') : t('session.start')}
            isLoading={isStarting}
            onPress={handleStart}
            style={styles.startButton}
          />
          <AppText variant="caption" color="textHint" isCentered>
            {t('session.noAccount')}
          </AppText>
          <Button
            variant="text"
            isCompact
            label={t('session.haveRecoveryCode')}
            onPress={() => navigation.navigate('RecoveryCodeEntry')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
};

export default FirstLaunchScreen;
