import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import layout from '../../styles/base/layout';
import {MAX_DIE_COUNT, MAX_MODIFIER} from '../../utilities/dice/diceGrammar';
import rollDice from '../../utilities/dice/rollDice';
import Sheet from '../common/sheets/Sheet';
import DieButton, {SIDE_COUNTS} from './DieButton';
import RollResult from './RollResult';
import Stepper from './Stepper';

const MAX_ROLL_COUNT = 7;

const formatModifier = modifier => {
  if (modifier === 0) {
    return '';
  }
  return modifier > 0 ? `+${modifier}` : `${modifier}`;
};

const DiceSheet = sheetProps => {
  const {t} = useTranslation();
  const [dieCount, setDieCount] = useState(1);
  const [modifier, setModifier] = useState(0);
  const [rolls, setRolls] = useState([]);

  const formatNotation = sideCount =>
    `${dieCount}${t('dice.dieLetter')}${sideCount}${formatModifier(modifier)}`;

  const rollNotation = notation => {
    const roll = rollDice(notation);
    setRolls([roll, ...rolls].slice(0, MAX_ROLL_COUNT));
    AccessibilityInfo.announceForAccessibility(t('dice.result', roll));
  };

  return (
    <Sheet title={t('dice.title')} {...sheetProps}>
      <RollResult rolls={rolls} />
      <Stepper
        label={t('dice.dieCount')}
        value={dieCount}
        min={1}
        max={MAX_DIE_COUNT}
        onChange={setDieCount}
      />
      <Stepper
        label={t('dice.modifier')}
        value={modifier}
        min={-MAX_MODIFIER}
        max={MAX_MODIFIER}
        onChange={setModifier}
      />
      <View style={layout.wrapRow}>
        {SIDE_COUNTS.map(sideCount => (
          <DieButton
            key={sideCount}
            sideCount={sideCount}
            notation={formatNotation(sideCount)}
            onRoll={rollNotation}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default DiceSheet;
