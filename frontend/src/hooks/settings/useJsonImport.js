import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {importDocument} from '../../store/importThunks';
import {readExportFile} from '../../utilities/exportDocument';
import useDeviceServices from '../useDeviceServices';

/**
 * The steps of importing an export file. `selection` is `{fileName,
 * exportDocument}`; `uploadFraction` is null unless an import is running.
 */
const useJsonImport = () => {
  const dispatch = useDispatch();
  const {pickFiles} = useDeviceServices();
  const [selection, setSelection] = useState(null);
  const [uploadFraction, setUploadFraction] = useState(null);
  const [result, setResult] = useState(null);
  const [error, setError] = useState(null);

  const chooseFile = async () => {
    try {
      const [file] = await pickFiles({fileKind: 'json'});
      if (file) {
        setSelection({
          fileName: file.name,
          exportDocument: await readExportFile(file),
        });
        setError(null);
      }
    } catch (readError) {
      setSelection(null);
      setError(readError);
    }
  };

  const importFile = async () => {
    setError(null);
    setUploadFraction(0);
    try {
      setResult(
        await dispatch(
          importDocument(selection.exportDocument, setUploadFraction),
        ),
      );
    } catch (importError) {
      setError(
        importError.code === 'validation_error'
          ? {code: 'export_invalid'}
          : importError,
      );
    }
    setUploadFraction(null);
  };

  return {error, result, selection, uploadFraction, chooseFile, importFile};
};

export default useJsonImport;
