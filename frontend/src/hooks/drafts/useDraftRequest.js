import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {postDraftRequest} from '../../services/draftService';
import {
  getSourceKind,
  getSourcePrompt,
} from '../../utilities/drafts/draftSource';
import getErrorMessage from '../../utilities/getErrorMessage';
import useSyncStatus from '../useSyncStatus';
import useRemainingDraftCount from './useRemainingDraftCount';

const getInitialValues = source => ({
  kind: source ? getSourceKind(source) : 'adventure',
  prompt: source ? getSourcePrompt(source) : '',
  tone: 'neutral',
});

/** The form that requests a draft. `onGenerated` receives its kind and fields. */
const useDraftRequest = (source, onGenerated) => {
  const {t, i18n} = useTranslation();
  const {refresh} = useSyncStatus();
  const remainingCount = useRemainingDraftCount();
  const [isGenerating, setIsGenerating] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const {control, handleSubmit} = useForm({
    // The prompt follows edits to the source record until the user changes it.
    values: getInitialValues(source),
    resetOptions: {keepDirtyValues: true},
  });

  const sendRequest = async values => {
    setErrorMessage(null);
    setIsGenerating(true);
    try {
      const request = {...values, language: i18n.language};
      onGenerated(values.kind, await postDraftRequest(request));
    } catch (error) {
      setErrorMessage(
        error.status === 429 ? getErrorMessage(t, error) : t('drafts.failed'),
      );
    }
    setIsGenerating(false);
    // The new `aiUsesToday` arrives with a sync.
    refresh();
  };

  const generateDraft = () =>
    remainingCount > 0
      ? handleSubmit(sendRequest)()
      : setErrorMessage(t('errors.ai_limit_reached'));

  return {control, remainingCount, isGenerating, errorMessage, generateDraft};
};

export default useDraftRequest;
