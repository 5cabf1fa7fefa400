import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {createRecord, updateRecord} from '../../store/recordThunks';
import createId from '../../utilities/createId';
import {
  findConflictingFields,
  getChangedValues,
} from '../../utilities/recordChanges';

// The adventures of a deleted campaign may have been deleted with it.
const FIELDS_NOT_COPIED = ['createdAt', 'updatedAt', 'adventureOrder'];

/**
 * Writes form values to the server. When the user must decide how to go on,
 * the save waits and `prompt`, with `isOpen` set, describes the question:
 * - `{type: 'conflict', currentRecord, changes, fieldNames, answer}`, answered
 *   with 'overwrite', 'reload' or 'cancel';
 * - `{type: 'deleted', answer}`, answered with 'saveAsNew' or 'cancel'.
 */
const useSaveRecord = ({entityType, loadedRecord, onReload}) => {
  const dispatch = useDispatch();
  const [prompt, setPrompt] = useState(null);
  // Kept until a save succeeds, so that saving again cannot create a duplicate.
  const newRecordId = useRef(null);

  const askUser = async question => {
    const choice = await new Promise(answer =>
      setPrompt({...question, answer, isOpen: true}),
    );
    // The question stays, so that its sheet has content while it closes.
    setPrompt(openPrompt => ({...openPrompt, isOpen: false}));
    return choice;
  };

  const sendValues = (baseRecord, changes) => {
    if (baseRecord) {
      return dispatch(
        updateRecord(entityType, baseRecord.id, changes, baseRecord),
      );
    }
    newRecordId.current ??= createId();
    return dispatch(
      createRecord(entityType, {...changes, id: newRecordId.current}),
    );
  };

  const resolveConflict = async (baseRecord, currentRecord, changes) => {
    const fieldNames = findConflictingFields(
      baseRecord ?? omit(currentRecord, Object.keys(changes)),
      currentRecord,
      changes,
    );
    const choice = await askUser({
      type: 'conflict',
      currentRecord,
      changes,
      fieldNames,
    });
    if (choice === 'reload') {
      onReload(currentRecord);
    }
    return choice === 'overwrite' ? saveChanges(currentRecord, changes) : null;
  };

  const resolveDeletion = async (baseRecord, changes) => {
    const choice = await askUser({type: 'deleted'});
    return choice === 'saveAsNew'
      ? saveChanges(null, {...omit(baseRecord, FIELDS_NOT_COPIED), ...changes})
      : null;
  };

  const saveChanges = async (baseRecord, changes) => {
    try {
      const record = await sendValues(baseRecord, changes);
      newRecordId.current = null;
      return record;
    } catch (error) {
      if (error.body?.currentRecord) {
        return resolveConflict(baseRecord, error.body.currentRecord, changes);
      }
      if (error.code === 'not_found') {
        return resolveDeletion(baseRecord, changes);
      }
      throw error;
    }
  };

  /** Resolves to the saved record, or to null if the user chose not to save. */
  const saveRecord = values =>
    loadedRecord
      ? saveChanges(
          loadedRecord,
          getChangedValues(
            loadedRecord,
            pick(values, Object.keys(loadedRecord)),
          ),
        )
      : saveChanges(null, values);

  return {prompt, saveRecord};
};

export default useSaveRecord;
