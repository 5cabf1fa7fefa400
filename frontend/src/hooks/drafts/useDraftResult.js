import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {showToast} from '../../services/toastService';
import {replaceWithDraft, saveDraftAsNew} from '../../store/draftThunks';
import {
  canReplaceSource,
  shouldLinkToSource,
} from '../../utilities/drafts/draftSource';
import getErrorMessage from '../../utilities/getErrorMessage';
import usePersistedFormValues from '../editor/usePersistedFormValues';
import useDialogs from '../useDialogs';
import useOpenRecord from '../useOpenRecord';

/**
 * The form that edits a generated `draft`. `onFinished` runs once the draft is
 * saved or discarded; after a failed save the draft stays as it was.
 */
const useDraftResult = ({draft, source, onTryAgain, onFinished}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openRecord = useOpenRecord();
  const {requestConfirmation} = useDialogs();
  const [errorMessage, setErrorMessage] = useState(null);
  const form = useForm({defaultValues: draft.values, mode: 'onChange'});
  const {isDirty, isSubmitting} = form.formState;
  usePersistedFormValues({form, formKey: `draft:${draft.recordId}`});

  const finishDraft = () => {
    // Removes the persisted edits.
    form.reset();
    onFinished();
  };

  const createSubmitHandler = saveValues =>
    form.handleSubmit(
      async values => {
        Keyboard.dismiss();
        setErrorMessage(null);
        try {
          await saveValues(values);
        } catch (error) {
          setErrorMessage(getErrorMessage(t, error));
        }
      },
      () => setErrorMessage(t('editor.invalidForm')),
    );

  const saveAndOpen = async values => {
    const {entityType, record} = await dispatch(saveDraftAsNew(draft, values));
    finishDraft();
    showToast({message: t('editor.saved')});
    openRecord(entityType, record);
  };

  const saveAndLink = async values => {
    const {entityType, record} = await dispatch(
      saveDraftAsNew(draft, values, source.record.id),
    );
    finishDraft();
    showToast({
      message: t('drafts.savedAndLinked'),
      actionLabel: t('common.open'),
      onAction: () => openRecord(entityType, record),
    });
  };

  const confirmAndReplace = async values => {
    const isConfirmed = await requestConfirmation({
      title: t('drafts.replaceQuestion', {title: source.record.title}),
      message: t(`drafts.replaceMessages.${source.entityType}`),
      confirmLabel: t('drafts.replace'),
    });
    if (isConfirmed) {
      await dispatch(replaceWithDraft(source, values));
      finishDraft();
      showToast({message: t('editor.saved')});
    }
  };

  const confirmDiscard = () =>
    requestConfirmation({
      title: t('drafts.discardQuestion'),
      confirmLabel: t('drafts.discardDraft'),
    });

  const discardDraft = async () => {
    if (!isDirty || (await confirmDiscard())) {
      finishDraft();
    }
  };

  const confirmNewDraft = () =>
    requestConfirmation({
      title: t('drafts.tryAgainQuestion'),
      message: t('drafts.tryAgainMessage'),
      confirmLabel: t('drafts.tryAgainConfirm'),
    });

  const requestNewDraft = async () => {
    if (!isDirty || (await confirmNewDraft())) {
      onTryAgain();
    }
  };

  return {
    form,
    errorMessage,
    isSaving: isSubmitting,
    canReplace: canReplaceSource(source, draft.kind),
    saveAsNew: createSubmitHandler(
      shouldLinkToSource(source, draft.kind) ? saveAndLink : saveAndOpen,
    ),
    replaceFields: createSubmitHandler(confirmAndReplace),
    discardDraft,
    requestNewDraft,
  };
};

export default useDraftResult;
