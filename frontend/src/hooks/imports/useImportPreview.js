import {useEffect, useState} from 'react';

// Each preview uploads the files, so changes in quick succession share one.
const PREVIEW_DELAY_MS = 250;

/**
 * Sends `request` as a dry run whenever it changes. The last `report` for the
 * same files and entity type stays available while the next one loads or fails.
 */
const useImportPreview = (postImport, request) => {
  const [success, setSuccess] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (!request.files) {
      return;
    }
    const controller = new AbortController();
    const loadPreview = async () => {
      try {
        const report = await postImport(
          {...request, dryRun: true},
          controller.signal,
        );
        setSuccess({request, report});
      } catch (error) {
        setFailure({request, error});
      }
    };
    const timeoutId = setTimeout(loadPreview, PREVIEW_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [postImport, request]);

  const hasSameSource =
    success?.request.files === request.files &&
    success?.request.entityType === request.entityType;
  return {
    report: hasSameSource ? success?.report : undefined,
    isReportCurrent: success?.request === request,
    previewError: failure?.request === request ? failure.error : undefined,
  };
};

export default useImportPreview;
