import {useNavigation} from '@react-navigation/native';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {selectRecord} from '../../store/recordSelectors';
import {createRecord, updateRecord} from '../../store/recordThunks';
import createId from '../../utilities/createId';
import {
  findConflictingFields,
  getChangedValues,
  hasValues,
} from '../../utilities/recordChanges';
import {clearDeletedReferences} from '../../utilities/recordReferences';

// The adventures of a deleted campaign may have been deleted with it.
const FIELDS_NOT_COPIED = ['createdAt', 'updatedAt', 'adventureOrder'];

/** `baseRecord` is absent when `changes` were to create the record. */
const findConflicts = (baseRecord, currentRecord, changes) =>
  findConflictingFields(
    baseRecord ?? omit(currentRecord, Object.keys(changes)),
    currentRecord,
    changes,
  );

const hasSameTitle = (record, values) =>
  hasValues(record, pick(values, ['name', 'title']));

/**
 * Writes form values to the server. When the user must decide how to go on,
 * the save waits and `prompt`, with `isOpen` set, describes the question:
 * - `{type: 'conflict', currentRecord, changes, fieldNames, answer}`, answered
 *   with 'overwrite', 'reload' or 'cancel';
 * - `{type: 'deleted', answer}`, answered with 'saveAsNew' or 'cancel'.
 */
const useSaveRecord = ({entityType, loadedRecord, newRecordId, onReload}) => {
  const {dispatch, getState} = useStore();
  const navigation = useNavigation();
  const [prompt, setPrompt] = useState(null);
  // The changes of each save that got no response and may have been applied.
  const unconfirmedSaves = useRef([]);

  const askUser = async question => {
    const choice = await new Promise(answer =>
      setPrompt({...question, answer, isOpen: true}),
    );
    // The question stays, so that its sheet has content while it closes.
    setPrompt(openPrompt => ({...openPrompt, isOpen: false}));
    return choice;
  };

  const sendValues = (baseRecord, values) => {
    const changes = clearDeletedReferences(
      getState().records,
      entityType,
      values,
    );
    if (baseRecord) {
      return dispatch(
        updateRecord(entityType, baseRecord.id, changes, baseRecord),
      );
    }
    return dispatch(createRecord(entityType, {id: newRecordId, ...changes}));
  };

  const resolveConflict = async (baseRecord, currentRecord, changes) => {
    const choice = await askUser({
      type: 'conflict',
      currentRecord,
      changes,
      fieldNames: findConflicts(baseRecord, currentRecord, changes),
    });
    if (choice === 'reload') {
      onReload(currentRecord);
    }
    return choice === 'overwrite' ? saveChanges(currentRecord, changes) : null;
  };

  const resolveDeletion = async (baseRecord, changes) => {
    const choice = await askUser({type: 'deleted'});
    // Without `baseRecord`, the deleted record is the one with `newRecordId`.
    const id = baseRecord ? newRecordId : createId();
    const values = {...omit(baseRecord, FIELDS_NOT_COPIED), ...changes, id};
    return choice === 'saveAsNew' ? saveChanges(null, values) : null;
  };

  const saveChanges = async (baseRecord, changes) => {
    try {
      const record = await sendValues(baseRecord, changes);
      unconfirmedSaves.current = [];
      return record;
    } catch (error) {
      if (error.isConnectionFailure) {
        unconfirmedSaves.current.push(changes);
      }
      const currentRecord = error.body?.currentRecord;
      // Restored values were already saved, and the user retyped them as another record.
      if (
        !baseRecord &&
        currentRecord &&
        !hasSameTitle(currentRecord, changes)
      ) {
        return saveChanges(null, {...changes, id: createId()});
      }
      // An editor that was closed during the request cannot show a prompt.
      const canPrompt = navigation.isFocused();
      if (canPrompt && currentRecord) {
        return resolveConflict(baseRecord, currentRecord, changes);
      }
      if (canPrompt && error.code === 'not_found') {
        return resolveDeletion(baseRecord, changes);
      }
      throw error;
    }
  };

  /** Returns the store's record if it is the result of an unconfirmed save. */
  const findUnconfirmedRecord = () => {
    const id = loadedRecord?.id ?? newRecordId;
    const storedRecord = selectRecord(getState(), entityType, id);
    const isApplied = changes =>
      findConflicts(loadedRecord, storedRecord, changes).length === 0;
    return storedRecord && unconfirmedSaves.current.some(isApplied)
      ? storedRecord
      : null;
  };

  // Fields of unconfirmed saves are sent again, in case the user reverted one.
  const getChanges = values => ({
    ...pick(values, unconfirmedSaves.current.flatMap(Object.keys)),
    ...getChangedValues(loadedRecord, pick(values, Object.keys(loadedRecord))),
  });

  /** Resolves to the saved record, or to null if the user chose not to save. */
  const saveRecord = values =>
    saveChanges(
      findUnconfirmedRecord() ?? loadedRecord,
      loadedRecord ? getChanges(values) : values,
    );

  return {prompt, saveRecord};
};

export default useSaveRecord;
