import truncate from 'lodash/truncate';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../services/toastService';
import rollDice from '../../utilities/dice/rollDice';

// The total comes first, so only the breakdown of very many dice is shortened.
const TRUNCATE_OPTIONS = {length: 140, separator: ' ', omission: ' …'};

/** Returns `rollNotation(notation)`, which rolls and shows the result in a toast. */
const useDiceRoll = () => {
  const {t} = useTranslation();

  return useCallback(
    notation => {
      const result = t('dice.result', rollDice(notation));
      showToast({message: truncate(result, TRUNCATE_OPTIONS), tone: 'dice'});
    },
    [t],
  );
};

export default useDiceRoll;
