import {useState} from 'react';
import useDeviceServices from '../useDeviceServices';
import useErrorToast from '../useErrorToast';
import useRecordActions from '../useRecordActions';
import useImportPreview from './useImportPreview';

const getStep = (request, result) => {
  if (result) {
    return 'result';
  }
  return request.files ? 'preview' : 'source';
};

/**
 * The steps of an import: choose files, preview the `request` while the user
 * changes its options, import it, and show the `result`.
 */
const useImportFlow = ({postImport, pickerOptions, initialRequest = {}}) => {
  const {pickFiles} = useDeviceServices();
  const {runWrite} = useRecordActions();
  const showErrorToast = useErrorToast();
  const [request, setRequest] = useState(initialRequest);
  const [isImporting, setIsImporting] = useState(false);
  const [result, setResult] = useState();
  const preview = useImportPreview(postImport, request);

  const updateRequest = changes => {
    setResult(undefined);
    setRequest(current => ({...current, ...changes}));
  };

  // The other options describe the previous files.
  const selectFiles = files =>
    updateRequest({
      files,
      sheetIndex: null,
      columnMapping: null,
      rowFilter: null,
      typeMapping: null,
      replaceEdits: null,
    });

  const chooseFiles = async () => {
    try {
      const files = await pickFiles(pickerOptions);
      if (files.length > 0) {
        selectFiles(files);
      }
    } catch (error) {
      showErrorToast(error);
    }
  };

  const startImport = async () => {
    setIsImporting(true);
    const outcome = await runWrite(() => postImport(request));
    setResult(outcome.result);
    setIsImporting(false);
  };

  return {
    ...preview,
    step: getStep(request, result),
    request,
    isImporting,
    result,
    updateRequest,
    reloadPreview: () => updateRequest({}),
    selectFiles,
    chooseFiles,
    startImport,
  };
};

export default useImportFlow;
