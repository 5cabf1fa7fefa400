import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useRecord from '../../../hooks/useRecord';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';

/**
 * Renders `children(record)`, or the "deleted" screen if the record is gone. With
 * `shouldStayMounted`, a later deletion leaves `children` with the initial record.
 */
const RecordGuard = ({
  entityType,
  recordId,
  shouldStayMounted = false,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const storedRecord = useRecord(entityType, recordId);
  const [initialRecord] = useState(storedRecord);
  const record = shouldStayMounted
    ? (storedRecord ?? initialRecord)
    : storedRecord;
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
