import {useTranslation} from 'react-i18next';
import {fetchCastSpreadsheet} from '../../services/importService';
import {showToast} from '../../services/toastService';
import useDeviceServices from '../useDeviceServices';
import useErrorToast from '../useErrorToast';

const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Returns `exportCast()`, which shares the roles of `scenario` as an xlsx file. */
const useExportCast = scenario => {
  const {t} = useTranslation();
  const {shareFile} = useDeviceServices();
  const showErrorToast = useErrorToast();

  return async () => {
    showToast({message: t('imports.preparingCast')});
    try {
      await shareFile({
        fileName: `${scenario.title}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        content: await fetchCastSpreadsheet(scenario.id),
      });
    } catch (error) {
      showErrorToast(error);
    }
  };
};

export default useExportCast;
