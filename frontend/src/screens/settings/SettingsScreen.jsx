import {useTranslation} from 'react-i18next';
import AppText from '../../components/common/AppText';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import ScreenScrollView from '../../components/common/screen/ScreenScrollView';
import SectionHeader from '../../components/common/SectionHeader';
import BackupFileList from '../../components/settings/BackupFileList';
import DataSettings from '../../components/settings/DataSettings';
import DisplaySettings from '../../components/settings/DisplaySettings';
import SettingsRow from '../../components/settings/SettingsRow';
import useDeviceServices from '../../hooks/useDeviceServices';
import useSession from '../../hooks/useSession';

const VISIBLE_ID_LENGTH = 8;

const SettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {getAppVersion} = useDeviceServices();
  const {profile} = useSession();

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenScrollView>
        <DisplaySettings />
        <SectionHeader label={t('settings.yourData')} />
        <BackupFileList />
        <Notice message={t('settings.reinstallWarning')} />
        <DataSettings />
        <RowGroup>
          <SettingsRow
            icon="comment"
            title={t('settings.feedback.title')}
            onPress={() => navigation.navigate('Feedback')}
          />
        </RowGroup>
        <RowGroup>
          <SettingsRow
            icon="trash"
            title={t('settings.deleteAll.title')}
            titleColor="error"
            hasChevron={false}
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        </RowGroup>
        <AppText variant="caption" color="textHint" isCentered>
          {t('settings.footer', {
            id: profile.id.slice(0, VISIBLE_ID_LENGTH),
            version: getAppVersion(),
          })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

export default SettingsScreen;
