import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useRecord from '../../../hooks/useRecord';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';

/** Renders `children(record)`, or the "deleted" screen if the record is gone. */
const RecordGuard = ({entityType, recordId, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const record = useRecord(entityType, recordId);
  if (record) {
    return children(record);
  }
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyState
          icon="trash-can"
          title={t('common.recordDeleted')}
          message={t('common.recordDeletedMessage')}>
          <Button
            variant="secondary"
            label={t('common.goBack')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
};

export default RecordGuard;
