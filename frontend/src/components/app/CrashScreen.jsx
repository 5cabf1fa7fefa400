import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/screen/Screen';

const CrashScreen = ({onRestart}) => {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={[layout.grow, layout.centered]}>
        <EmptyState
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button
            icon="rotate-right"
            label={t('common.crash.restart')}
            onPress={onRestart}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
};

export default CrashScreen;
