import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fetchPdf} from '../../services/pdfService';
import getRecordTitle from '../../utilities/getRecordTitle';
import buildPdfRequest from '../../utilities/print/buildPdfRequest';
import useDeviceServices from '../useDeviceServices';
import usePaperOptions from './usePaperOptions';

/** Downloads a PDF of `record`, opens the share sheet, then calls `onShared`. */
const usePrintJob = ({entityType, record, onShared}) => {
  const {t, i18n} = useTranslation();
  const {shareFile} = useDeviceServices();
  const {paperSize, doubleSided} = usePaperOptions();
  const abortControllerRef = useRef(null);
  const [isPrinting, setIsPrinting] = useState(false);
  const [error, setError] = useState(null);

  const resetPrintJob = useCallback(() => {
    abortControllerRef.current?.abort();
    setError(null);
  }, []);
  useEffect(() => resetPrintJob, [resetPrintJob]);

  const printDocument = async documentOptions => {
    const request = buildPdfRequest(entityType, record, {
      ...documentOptions,
      paperSize,
      doubleSided,
      language: i18n.language,
    });
    const documentName = t(
      `print.documents.${documentOptions.documentType}.name`,
      {context: entityType},
    );
    const fileName = `${getRecordTitle(record)} - ${documentName}.pdf`;

    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    setError(null);
    setIsPrinting(true);
    try {
      const content = await fetchPdf(request, signal);
      await shareFile({fileName, mimeType: 'application/pdf', content});
      onShared();
    } catch (printError) {
      if (!signal.aborted) {
        setError(printError);
      }
    } finally {
      setIsPrinting(false);
    }
  };

  return {isPrinting, error, printDocument, resetPrintJob};
};

export default usePrintJob;
