import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {postRecord} from '../../services/recordService';
import {showToast} from '../../services/toastService';
import createId from '../../utilities/createId';
import useRecordActions from '../useRecordActions';

/** `addPlotParts` creates an empty part for each `{plotId, roleId}`, with one sync at the end. */
const useAddPlotParts = () => {
  const {t} = useTranslation();
  const {runWrite} = useRecordActions();
  const [isAdding, setIsAdding] = useState(false);

  const addPlotParts = async pairs => {
    setIsAdding(true);
    const {isSuccess} = await runWrite(async () => {
      for (const pair of pairs) {
        await postRecord('plotParts', {
          id: createId(),
          playerText: '',
          ...pair,
        });
      }
    });
    setIsAdding(false);
    if (isSuccess) {
      showToast({message: t('plots.partsAdded', {count: pairs.length})});
    }
  };

  return {addPlotParts, isAdding};
};

export default useAddPlotParts;
