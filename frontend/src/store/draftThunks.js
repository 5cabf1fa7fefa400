import {selectRecord} from './recordSelectors';
import {createRecord, updateRecord} from './recordThunks';

/**
 * Saves `values` as a new record of the kind of `draft`, and links it to
 * `adventureId` if that is given. The ids come from `draft`, so a repeated call
 * after a partial failure creates no duplicate.
 */
export const saveDraftAsNew =
  (draft, values, adventureId) => async (dispatch, getState) => {
    const {kind, recordId, linkId} = draft;
    const entityType = kind === 'adventure' ? 'adventures' : 'libraryItems';
    const recordValues = {
      ...values,
      ...(entityType === 'libraryItems' && {type: kind}),
      aiGenerated: true,
    };

    const record = await dispatch(
      selectRecord(getState(), entityType, recordId)
        ? updateRecord(entityType, recordId, recordValues)
        : createRecord(entityType, {...recordValues, id: recordId}),
    );
    if (adventureId) {
      await dispatch(
        createRecord('links', {
          id: linkId,
          itemId: recordId,
          targetType: 'adventure',
          targetId: adventureId,
        }),
      );
    }
    return {entityType, record};
  };

export const replaceWithDraft = ({entityType, record}, values) =>
  updateRecord(entityType, record.id, {...values, aiGenerated: true}, record);
