import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../services/toastService';
import getErrorMessage from '../utilities/getErrorMessage';

/** Returns `showErrorToast(error)`, which shows the translation of its code. */
const useErrorToast = () => {
  const {t} = useTranslation();
  return useCallback(
    error => showToast({message: getErrorMessage(t, error), tone: 'error'}),
    [t],
  );
};

export default useErrorToast;
