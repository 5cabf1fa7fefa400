import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {fetchExportText} from '../../services/exportService';
import {showToast} from '../../services/toastService';
import {
  buildExportDocument,
  EXPORT_MIME_TYPE,
  OFFLINE_EXPORT_NOTE,
} from '../../utilities/exportDocument';
import useDeviceServices from '../useDeviceServices';
import useErrorToast from '../useErrorToast';
import useIsOffline from '../useIsOffline';

const createFileName = () =>
  `plotlantern-${new Date().toISOString().slice(0, 10)}.json`;

/** Shares the server's export, or one from the cache if it is unreachable. */
const useJsonExport = () => {
  const {t} = useTranslation();
  const store = useStore();
  const isOffline = useIsOffline();
  const {shareFile} = useDeviceServices();
  const showErrorToast = useErrorToast();
  const [isExporting, setIsExporting] = useState(false);

  const shareExport = content =>
    shareFile({
      fileName: createFileName(),
      mimeType: EXPORT_MIME_TYPE,
      content,
    });

  const exportFromCache = async () => {
    const {records} = store.getState();
    await shareExport(
      JSON.stringify(buildExportDocument(records, OFFLINE_EXPORT_NOTE)),
    );
    showToast({message: t('settings.exportedOffline')});
  };

  const exportFromServer = async () => {
    try {
      await shareExport(await fetchExportText());
    } catch (error) {
      if (!error.isConnectionFailure) {
        throw error;
      }
      await exportFromCache();
    }
  };

  const exportJson = async () => {
    setIsExporting(true);
    await (isOffline ? exportFromCache() : exportFromServer()).catch(
      showErrorToast,
    );
    setIsExporting(false);
  };

  return {exportJson, isExporting};
};

export default useJsonExport;
