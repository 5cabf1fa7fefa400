import {useTranslation} from 'react-i18next';
import {showToast} from '../../services/toastService';
import useDeviceServices from '../useDeviceServices';
import useErrorToast from '../useErrorToast';
import useFieldValueFormat from './useFieldValueFormat';

/** Returns `copyFormText()`, which copies each non-empty field under its label. */
const useCopyFormText = (recordForm, fieldLabels) => {
  const {t} = useTranslation();
  const {copyText} = useDeviceServices();
  const formatValue = useFieldValueFormat();
  const showErrorToast = useErrorToast();

  return () => {
    const values = recordForm.getValues();
    const sections = Object.entries(fieldLabels).flatMap(
      ([fieldName, label]) => {
        const text = formatValue(values[fieldName]);
        return text ? [`${label}\n${text}`] : [];
      },
    );
    return copyText(sections.join('\n\n')).then(
      () => showToast({message: t('editor.deleted.copied')}),
      showErrorToast,
    );
  };
};

export default useCopyFormText;
