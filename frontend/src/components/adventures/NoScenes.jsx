import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

const NoScenes = ({adventureId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <EmptyState
      icon="feather-pointed"
      title={t('adventures.emptyTitle')}
      message={t('adventures.emptyMessage')}>
      <Button
        variant="secondary"
        icon="pen"
        label={t('adventures.writeScenes')}
        isDisabled={isOffline}
        onPress={() => navigation.push('AdventureEditor', {adventureId})}
      />
    </EmptyState>
  );
};

export default NoScenes;
