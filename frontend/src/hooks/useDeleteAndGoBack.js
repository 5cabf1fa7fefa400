import {useNavigation} from '@react-navigation/native';
import useRecordActions from './useRecordActions';

/** Returns a `deleteRecord` that also leaves the screen, if it is still in front. */
const useDeleteAndGoBack = () => {
  const navigation = useNavigation();
  const {deleteRecord} = useRecordActions();
  return async (entityType, id, params) => {
    const {isSuccess} = await deleteRecord(entityType, id, params);
    if (isSuccess && navigation.isFocused()) {
      navigation.goBack();
    }
  };
};

export default useDeleteAndGoBack;
