import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../services/toastService';
import rollDice from '../../utilities/dice/rollDice';

/** Returns `rollNotation(notation)`, which rolls and shows the result in a toast. */
const useDiceRoll = () => {
  const {t} = useTranslation();

  return useCallback(
    notation =>
      showToast({message: t('dice.result', rollDice(notation)), tone: 'dice'}),
    [t],
  );
};

export default useDiceRoll;
