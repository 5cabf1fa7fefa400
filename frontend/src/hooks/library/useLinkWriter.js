import {useStore} from 'react-redux';
import {selectRecord, selectRecordsByField} from '../../store/recordSelectors';
import {createRecord, deleteRecord} from '../../store/recordThunks';
import {TARGET_ENTITY_TYPES} from '../../utilities/library/itemTypes';

/**
 * Returns `writeLink({itemId, targetType, targetId}, isLinked)`, which creates or
 * deletes the link unless it is in that state already. Rejects with ApiError.
 */
const useLinkWriter = () => {
  const {dispatch, getState} = useStore();

  return async (link, isLinked) => {
    const storedLink = selectRecordsByField(
      getState(),
      'links',
      'itemId',
      link.itemId,
    ).find(({targetId}) => targetId === link.targetId);
    const target = selectRecord(
      getState(),
      TARGET_ENTITY_TYPES[link.targetType],
      link.targetId,
    );

    if (isLinked && !storedLink && target) {
      await dispatch(createRecord('links', link));
    } else if (!isLinked && storedLink) {
      await dispatch(deleteRecord('links', storedLink.id));
    }
  };
};

export default useLinkWriter;
