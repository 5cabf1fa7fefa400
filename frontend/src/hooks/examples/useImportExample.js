import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import de from '../../examples/de.json';
import en from '../../examples/en.json';
import es from '../../examples/es.json';
import {showToast} from '../../services/toastService';
import useRecordActions from '../useRecordActions';

const EXAMPLE_DOCUMENTS = {en, de, es};

/** Imports the example campaign and scenario in the app's language. */
const useImportExample = () => {
  const {t, i18n} = useTranslation();
  const {importDocument} = useRecordActions();
  const [isImporting, setIsImporting] = useState(false);

  const importExample = async () => {
    setIsImporting(true);
    const {isSuccess} = await importDocument(EXAMPLE_DOCUMENTS[i18n.language]);
    setIsImporting(false);
    if (isSuccess) {
      showToast({message: t('campaigns.exampleImported')});
    }
  };

  return {importExample, isImporting};
};

export default useImportExample;
