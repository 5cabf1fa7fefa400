import {useNavigation} from '@react-navigation/native';
import pick from 'lodash/pick';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {showToast} from '../services/toastService';
import createId from '../utilities/createId';
import getFormKey from '../utilities/getFormKey';
import {hasDeletedParent} from '../utilities/recordReferences';
import usePersistedFormValues from './editor/usePersistedFormValues';
import useSaveRecord from './editor/useSaveRecord';
import useErrorToast from './useErrorToast';
import useRecord from './useRecord';

/**
 * The form of every editor: react-hook-form's API plus saving, conflict
 * handling and recovery of unsaved values. Pass the result to RecordEditor.
 *
 * @param {object} options
 * @param {string} options.entityType
 * @param {string} [options.recordId] Omitted for a new record.
 * @param {object} options.defaultValues Every field of the form. The values of
 *   an existing record replace them; keys that it lacks are form-only values.
 * @param {(record: object, values: object) => Promise} [options.afterSave]
 *   Follow-up writes. If it rejects, the editor stays open with its values.
 * @param {(record: object) => void} [options.onSaved] Defaults to going back.
 */
const useRecordForm = ({
  entityType,
  recordId,
  defaultValues,
  afterSave,
  onSaved,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const storedRecord = useRecord(entityType, recordId);
  const [loadedRecord, setLoadedRecord] = useState(storedRecord);
  // Persisted with the values, so that a repeated save cannot create a duplicate.
  const [newRecordId, setNewRecordId] = useState(createId);
  const isParentDeleted = useSelector(state =>
    hasDeletedParent(
      state.records,
      entityType,
      storedRecord ?? loadedRecord ?? defaultValues,
    ),
  );
  const [formKey] = useState(() =>
    getFormKey(entityType, recordId, defaultValues),
  );
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [completedSave, setCompletedSave] = useState(null);

  const getFormValues = record => ({
    ...defaultValues,
    ...pick(record, Object.keys(defaultValues)),
  });
  const form = useForm({
    defaultValues: getFormValues(loadedRecord),
    mode: 'onChange',
  });

  const loadRecord = (record, values = getFormValues(record)) => {
    setLoadedRecord(record);
    form.reset(values);
  };
  const restoreEditor = unsavedForm => {
    setNewRecordId(unsavedForm.newRecordId);
    if (unsavedForm.loadedRecord) {
      loadRecord(unsavedForm.loadedRecord);
    }
  };
  const {isRestored, clearPersistedValues} = usePersistedFormValues({
    form,
    formKey,
    loadedRecord,
    newRecordId,
    onRestore: restoreEditor,
  });
  const resetEditor = (record, values) => {
    loadRecord(record, values);
    setNewRecordId(createId());
    clearPersistedValues();
  };
  const {prompt, saveRecord} = useSaveRecord({
    entityType,
    loadedRecord,
    newRecordId,
    onReload: resetEditor,
  });

  // An effect, so that RecordEditor has stopped blocking navigation by then.
  useEffect(() => {
    completedSave?.onSaved(completedSave.record);
  }, [completedSave]);

  const showSaveError = error => {
    Object.keys(pick(error.fieldErrors, Object.keys(defaultValues))).forEach(
      fieldName =>
        form.setError(fieldName, {
          type: 'server',
          message: t('editor.invalidField'),
        }),
    );
    showErrorToast(error);
  };

  const submitForm = onSuccess => {
    // A server error on a field without an input would block every later save.
    form.clearErrors();
    return form.handleSubmit(
      async values => {
        setIsSubmitting(true);
        try {
          const record = await saveRecord(values);
          if (record) {
            setLoadedRecord(record);
            await afterSave?.(record, values);
            showToast({message: t('editor.saved'), tone: 'success'});
            onSuccess(record, values);
          }
        } catch (error) {
          showSaveError(error);
        }
        setIsSubmitting(false);
      },
      () => showToast({message: t('editor.invalidForm'), tone: 'error'}),
    )();
  };

  /** `options.onSaved` replaces `onSaved` for this one save. */
  const save = options =>
    submitForm((record, values) => {
      resetEditor(record, {...values, ...pick(record, Object.keys(values))});
      setCompletedSave({
        record,
        onSaved: options?.onSaved ?? onSaved ?? (() => navigation.goBack()),
      });
    });

  const saveAndAddAnother = retainedValues =>
    submitForm(() =>
      resetEditor(undefined, {...defaultValues, ...retainedValues}),
    );

  return {
    ...form,
    isDeletedElsewhere: Boolean(recordId) && !storedRecord,
    isNew: !loadedRecord,
    isParentDeleted,
    isRestored,
    isSaving: isSubmitting && !prompt?.isOpen,
    prompt,
    discardChanges: () => resetEditor(storedRecord),
    save,
    saveAndAddAnother,
  };
};

export default useRecordForm;
