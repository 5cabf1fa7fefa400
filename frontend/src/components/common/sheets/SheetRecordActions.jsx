import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useIsOffline from '../../../hooks/useIsOffline';
import layout from '../../../styles/base/layout';
import IconButton from '../IconButton';

/** The delete and edit buttons in the header of a sheet. Both close the sheet. */
const SheetRecordActions = ({onClose, onDelete, onEdit}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  const closeAndRun = action => {
    onClose();
    action();
  };

  return (
    <View style={layout.row}>
      <IconButton
        icon="trash"
        label={t('common.delete')}
        isDisabled={isOffline}
        onPress={() => closeAndRun(onDelete)}
      />
      <IconButton
        icon="pen"
        label={t('common.edit')}
        isDisabled={isOffline}
        onPress={() => closeAndRun(onEdit)}
      />
    </View>
  );
};

export default SheetRecordActions;
