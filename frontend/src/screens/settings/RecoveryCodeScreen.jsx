import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import BottomBar from '../../components/common/screen/BottomBar';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import ScreenScrollView from '../../components/common/screen/ScreenScrollView';
import RecoveryCodeGrid from '../../components/settings/RecoveryCodeGrid';
import useDeviceServices from '../../hooks/useDeviceServices';
import useErrorToast from '../../hooks/useErrorToast';
import {showToast} from '../../services/toastService';
import layout from '../../styles/base/layout';
import {getRecoveryCodeGroups} from '../../utilities/recoveryCode';

const RecoveryCodeScreen = () => {
  const {t} = useTranslation();
  const {copyText, shareText} = useDeviceServices();
  const showErrorToast = useErrorToast();
  const token = useSelector(state => state.session.token);
  const [isRevealed, setIsRevealed] = useState(false);
  const groups = getRecoveryCodeGroups(token);
  const code = groups.join(' ');

  const copyCode = () =>
    copyText(code).then(
      () => showToast({message: t('settings.recovery.copied')}),
      showErrorToast,
    );

  return (
    <Screen>
      <ScreenHeader title={t('settings.recovery.title')} />
      <ScreenScrollView>
        <AppText color="textSubtle">{t('settings.recovery.purpose')}</AppText>
        <RecoveryCodeGrid groups={groups} isRevealed={isRevealed} />
        <Notice icon="lock" message={t('settings.recovery.warning')} />
      </ScreenScrollView>
      <BottomBar>
        {isRevealed ? (
          <>
            <Button
              variant="secondary"
              icon="copy"
              label={t('settings.recovery.copy')}
              style={layout.grow}
              onPress={copyCode}
            />
            <Button
              icon="arrow-up-from-bracket"
              label={t('settings.recovery.save')}
              style={layout.grow}
              onPress={() => shareText(code).catch(showErrorToast)}
            />
          </>
        ) : (
          <Button
            icon="eye"
            label={t('settings.recovery.reveal')}
            style={layout.grow}
            onPress={() => setIsRevealed(true)}
          />
        )}
      </BottomBar>
    </Screen>
  );
};

export default RecoveryCodeScreen;
