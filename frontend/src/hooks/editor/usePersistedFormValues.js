import isEmpty from 'lodash/isEmpty';
import throttle from 'lodash/throttle';
import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  loadUnsavedForm,
  removeUnsavedForm,
  saveUnsavedForm,
} from '../../services/cache/unsavedFormStorage';
import {attemptStorageWrite} from '../../store/storageThunks';
import {getChangedValues} from '../../utilities/recordChanges';

const WRITE_INTERVAL_MS = 300;

const writeUnsavedForm = (formKey, unsavedForm) =>
  isEmpty(unsavedForm.changes)
    ? removeUnsavedForm(formKey)
    : saveUnsavedForm(formKey, unsavedForm);

/**
 * Mirrors the values of `form` that differ from its default values to device
 * storage under `formKey`, and restores them on mount. `form.reset` therefore
 * also removes the stored entry; `clearPersistedValues` does so after unmount too.
 *
 * @param {object} options
 * @param {import('react-hook-form').UseFormReturn} options.form
 * @param {string} options.formKey
 * @param {object} [options.loadedRecord] Stored together with the values.
 * @param {string} [options.newRecordId] Stored together with the values.
 * @param {(unsavedForm: object) => void} [options.onRestore] Receives the
 *   stored entry before the values are restored.
 */
const usePersistedFormValues = ({
  form,
  formKey,
  loadedRecord,
  newRecordId,
  onRestore,
}) => {
  const {subscribe} = form;
  const dispatch = useDispatch();
  const [isRestored, setIsRestored] = useState(false);

  const restoreValues = useEffectEvent(unsavedForm => {
    onRestore?.(unsavedForm);
    form.reset(
      {...form.getValues(), ...unsavedForm.changes},
      {keepDefaultValues: true},
    );
    setIsRestored(true);
  });

  const persistValues = useEffectEvent(({defaultValues, values}) => {
    const changes = getChangedValues(defaultValues, values);
    dispatch(
      attemptStorageWrite(() =>
        writeUnsavedForm(formKey, {changes, loadedRecord, newRecordId}),
      ),
    );
  });

  useEffect(() => {
    loadUnsavedForm(formKey).then(
      unsavedForm => unsavedForm && restoreValues(unsavedForm),
    );
  }, [formKey]);

  useEffect(() => {
    const schedulePersist = throttle(
      formState => persistValues(formState),
      WRITE_INTERVAL_MS,
      {leading: false},
    );
    const unsubscribe = subscribe({
      formState: {values: true},
      callback: schedulePersist,
    });
    // Timers stop in the background, where the system may end the process.
    const appStateSubscription = AppState.addEventListener(
      'change',
      schedulePersist.flush,
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      schedulePersist.flush();
    };
  }, [subscribe]);

  const clearPersistedValues = () => {
    setIsRestored(false);
    dispatch(attemptStorageWrite(() => removeUnsavedForm(formKey)));
  };

  return {isRestored, clearPersistedValues};
};

export default usePersistedFormValues;
